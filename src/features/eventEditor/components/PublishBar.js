import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useEditorState } from '../editorStore';
import { FormErrorSummary } from './FormErrorSummary';

export function PublishBar({ isPending, onDiscard, onPublish }) {
  const isUploading = useEditorState((state) => state.isUploading);
  const isOffline = useIsOffline();

  return (
    <>
      {!isOffline && <FormErrorSummary />}
      <ButtonRow>
        <Button
          label="Discard"
          tone="muted"
          className="grow"
          isDisabled={isPending}
          onPress={onDiscard}
        />
        <Button
          label={isUploading ? 'Uploading…' : 'Publish'}
          className="grow-[9]"
          isDisabled={isOffline}
          isLoading={isPending || isUploading}
          onPress={onPublish}
        />
      </ButtonRow>
    </>
  );
}
