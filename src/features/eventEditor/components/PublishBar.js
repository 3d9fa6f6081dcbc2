import { useContext } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useUnsavedChangesGuard } from '../../../components/ui/useUnsavedChangesGuard';
import { navigateBack } from '../../../lib/navigation';
import { usePublishEvent } from '../api';
import { EditorStoreContext, useEditorState } from '../editorStore';
import { convertPublishError, validateFields } from '../validation';

function selectErrorSummary({ errors }) {
  const hasFieldError = Object.values(errors).some(Boolean);
  return errors.form ?? (hasFieldError ? 'Fix the fields marked in red, then publish.' : undefined);
}

export function PublishBar() {
  const store = useContext(EditorStoreContext);
  const errorSummary = useEditorState(selectErrorSummary);
  const disableGuard = useUnsavedChangesGuard(useEditorState((state) => state.isDirty));
  const publishEvent = usePublishEvent();
  const isOffline = useIsOffline();
  const { reportSuccess, reportFailure } = useFeedback();

  function showErrors(errors) {
    store.setState({ errors });
    reportFailure();
  }

  function closeEditor() {
    reportSuccess('Event published');
    disableGuard();
    navigateBack();
  }

  function publishDraft() {
    const draft = store.getState();
    const errors = validateFields(draft.fields);
    if (Object.keys(errors).length > 0) showErrors(errors);
    else
      publishEvent.mutate(draft, {
        onSuccess: closeEditor,
        onError: (error) => showErrors(convertPublishError(error)),
      });
  }

  return (
    <>
      <FieldError message={errorSummary} />
      <View className="flex-row flex-wrap gap-1.5">
        <Button label="Discard" tone="muted" onPress={navigateBack} />
        <Button
          label="Publish"
          className="grow"
          isDisabled={isOffline}
          isLoading={publishEvent.isPending}
          onPress={publishDraft}
        />
      </View>
    </>
  );
}
