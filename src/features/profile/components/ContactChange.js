import { useState } from 'react';
import { FormScreen } from '../../../components/ui/FormScreen';
import { CodeForm } from '../../auth/components/CodeForm';
import { SingleFieldForm, useSingleFieldForm } from '../../auth/components/SingleFieldForm';
import { describeChallenge } from '../../auth/messages';
import { useConfirmContactChange, useStartContactChange } from '../api';
import { useFinishScreen } from '../useFinishScreen';

function ContactVerification({
  path,
  confirmationPath,
  request: { fields, challenge },
  successMessage,
  onFinish,
  ...screenProps
}) {
  const resend = useStartContactChange(path);
  const confirmation = useConfirmContactChange(confirmationPath);
  const finishScreen = useFinishScreen(successMessage, onFinish);
  const confirmCode = (body) => confirmation.mutateAsync(body).then(finishScreen);

  return (
    <FormScreen title="Enter your code" description={describeChallenge(challenge)} {...screenProps}>
      <CodeForm
        isSubmitting={confirmation.isPending}
        resendProps={{ channel: challenge.channel, mutation: resend, variables: fields }}
        onSubmit={confirmCode}
      />
    </FormScreen>
  );
}

/** Asks for a new address or number in `field`, posts it to `path`, then asks for its code. */
export function ContactChange({
  field,
  path,
  confirmationPath,
  submitLabel,
  successMessage,
  onFinish,
  children,
  ...heading
}) {
  const [request, setRequest] = useState(null);
  const form = useSingleFieldForm(field);
  const change = useStartContactChange(path);

  async function requestCode(fields) {
    setRequest({ fields, challenge: await change.mutateAsync(fields) });
  }

  if (request) {
    return (
      <ContactVerification
        overline={heading.overline}
        path={path}
        confirmationPath={confirmationPath}
        request={request}
        successMessage={successMessage}
        onFinish={onFinish}
        onBack={() => setRequest(null)}
      />
    );
  }
  return (
    <FormScreen {...heading}>
      <SingleFieldForm form={form} submitLabel={submitLabel} onSubmit={requestCode} />
      {children}
    </FormScreen>
  );
}
