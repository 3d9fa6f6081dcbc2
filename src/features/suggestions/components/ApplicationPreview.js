import { View } from 'react-native';
import { isTransientError } from '../../../api/errors';
import { Banner } from '../../../components/ui/Banner';
import { FieldError } from '../../../components/ui/FieldError';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../lib/text';
import { createDropConfirmation } from '../../eventEditor/dropConfirmation';
import { useApplicationPreview } from '../api';
import { getReviewErrorMessage } from '../labels';

function formatRecipients(recipientCount) {
  if (recipientCount === 0) return 'Applying this won’t notify anyone.';
  return `Applying this will notify ${formatCount(recipientCount, 'person', 'people')}.`;
}

function DroppedDatesBanner({ droppedDates }) {
  const { title, message } = createDropConfirmation(droppedDates);
  return <Banner tone="danger" icon="alert-circle" title={title} message={message} />;
}

export function ApplicationPreview({ suggestion }) {
  const { data: preview, error } = useApplicationPreview(suggestion);
  if (error && !isTransientError(error))
    return <FieldError message={getReviewErrorMessage(error)} />;
  if (!preview) return null;

  const { droppedDates, recipientCount } = preview;
  return (
    <>
      {droppedDates.length > 0 && <DroppedDatesBanner droppedDates={droppedDates} />}
      <View className="flex-row gap-1.5 px-1">
        <Icon name="notifications-outline" size={17} color="text-muted" />
        <Text variant="caption" color="text-muted" className="shrink">
          {formatRecipients(recipientCount)}
        </Text>
      </View>
    </>
  );
}
