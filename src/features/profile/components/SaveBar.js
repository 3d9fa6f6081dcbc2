import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { OfflineBar } from '../../../components/ui/OfflineBar';

export function SaveBar({ mutation, onSave, onDiscard }) {
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineBar message="Go online to save your changes" />
      <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
      <View className="flex-row flex-wrap gap-2 pb-3">
        <Button label="Undo" tone="muted" className="grow" onPress={onDiscard} />
        <Button
          label="Save changes"
          className="grow-[9]"
          isDisabled={isOffline}
          isLoading={mutation.isPending}
          onPress={onSave}
        />
      </View>
    </>
  );
}
