import { View } from 'react-native';
import { getErrorMessage, isTransientError } from '../../../api/errors';
import { Card } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { IconButton } from '../../../components/ui/IconButton';
import { IconCircle } from '../../../components/ui/IconCircle';
import { RetryableError } from '../../../components/ui/RetryableError';
import { Text } from '../../../components/ui/Text';
import { UPLOAD_ERROR_MESSAGES } from '../messages';

/** `progress` is the sent fraction of the file. */
export function UploadProgress({ progress, onCancel }) {
  const percentage = Math.round(progress * 100);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle icon="cloud-upload-outline" tone="accentContainer" />
        <View className="flex-1 gap-0.5">
          <Text variant="headline">Uploading poster</Text>
          <Text variant="caption" color="text-muted">
            {percentage < 100 ? `${percentage}%` : 'Almost done'}
          </Text>
        </View>
        <IconButton icon="close" label="Cancel upload" tone="muted" onPress={onCancel} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Uploading poster"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="h-1.5 overflow-hidden rounded-full bg-surface-muted"
      >
        <View className="h-full rounded-full bg-inverse" style={{ width: `${percentage}%` }} />
      </View>
    </Card>
  );
}

/** Offers Retry only where the same file may succeed. */
export function UploadError({ error, onRetry }) {
  const message = getErrorMessage(error, UPLOAD_ERROR_MESSAGES);
  if (!isTransientError(error)) return <FieldError message={message} />;
  return <RetryableError message={message} accessibilityLabel="Retry upload" onPress={onRetry} />;
}
