import { router } from 'expo-router';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/Section';
import { formatPhoneNumber } from '../../lib/phone';
import { getAuthErrorMessage } from '../auth/messages';
import { useDisableTwoStep, useEnableTwoStep } from './api';
import { AccountScreenGate } from './components/AccountScreenGate';
import { NewRecoveryCodes } from './components/NewRecoveryCodes';
import { useFinishScreen } from './useFinishScreen';

function TwoStepSummary({ phone }) {
  return (
    <RowGroup>
      <ListRow
        icon="chatbubble-outline"
        title="A code at each sign-in"
        subtitle={`Texted to ${phone ? formatPhoneNumber(phone) : 'your phone'}, or emailed if you sign in by phone.`}
      />
      <ListRow
        icon="key-outline"
        title="Recovery codes"
        subtitle="A way in when you don’t have your phone."
      />
    </RowGroup>
  );
}

function TwoStepSettings({ profile: { phone, smsOptOut, twoStep, needsTwoStepReview } }) {
  const activation = useEnableTwoStep();
  const deactivation = useDisableTwoStep();
  const finishScreen = useFinishScreen('Two-step sign-in is off');
  if (activation.data) return <NewRecoveryCodes {...activation.data} />;

  const activationButton = phone ? (
    <Button label="Turn on" isLoading={activation.isPending} onPress={() => activation.mutate()} />
  ) : (
    <Button label="Add your number first" onPress={() => router.push('/account/phone')} />
  );

  return (
    <FormScreen
      overline="Security"
      title={twoStep ? 'Turn off two-step?' : 'Turn on two-step?'}
      description={
        twoStep
          ? 'One password or code will be enough to sign in, and your recovery codes will stop working.'
          : 'Keeps your account yours, even if someone learns your password or reads your email.'
      }
    >
      {twoStep && <SectionTitle>What you’ll lose</SectionTitle>}
      <TwoStepSummary phone={phone} />
      {smsOptOut && (
        <Banner
          icon="chatbubble-ellipses-outline"
          title="Texts are off"
          message="Reply START to our last text first."
        />
      )}
      <FieldError message={getAuthErrorMessage(activation.error ?? deactivation.error)} />
      {!twoStep && activationButton}
      {(twoStep || needsTwoStepReview) && (
        <Button
          label={twoStep ? 'Turn off' : 'Leave it off'}
          tone={twoStep ? 'danger' : 'surface'}
          isLoading={deactivation.isPending}
          onPress={() => deactivation.mutate(undefined, { onSuccess: finishScreen })}
        />
      )}
    </FormScreen>
  );
}

export function TwoStepScreen() {
  return <AccountScreenGate requiresRecentSignIn Content={TwoStepSettings} />;
}
