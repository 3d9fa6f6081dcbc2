import { View } from 'react-native';
import { SUGGESTIONS_KEY } from '../../../api/queryKeys';
import { useIsOffline } from '../../../api/SessionProvider';
import { useRefreshQueries } from '../../../api/useRefreshQueries';
import { Banner } from '../../../components/ui/Banner';
import { Icon } from '../../../components/ui/Icon';
import { RetryableError } from '../../../components/ui/RetryableError';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../lib/text';
import { listUpdateConfirmations } from '../../eventEditor/updateConfirmations';
import { useApplicationPreview } from '../api';
import { getReviewErrorMessage } from '../labels';

function formatRecipients(recipientCount) {
  if (recipientCount === 0) return 'Applying this won’t notify anyone.';
  return `Applying this will notify ${formatCount(recipientCount, 'person', 'people')}.`;
}

function WarningBanners({ preview }) {
  return listUpdateConfirmations(preview).map(({ title, message }) => (
    <Banner key={title} tone="danger" icon="alert-circle" title={title} message={message} />
  ));
}

/** Retry also reloads the suggestion, which may have gone stale. */
function PreviewError({ error, isFetching }) {
  const refreshSuggestions = useRefreshQueries(SUGGESTIONS_KEY);
  return (
    <RetryableError
      message={getReviewErrorMessage(error)}
      isLoading={isFetching}
      onPress={refreshSuggestions}
    />
  );
}

export function ApplicationPreview({ suggestion }) {
  const { data: preview, error, isFetching } = useApplicationPreview(suggestion);
  const isOffline = useIsOffline();
  if (error && !isOffline) return <PreviewError error={error} isFetching={isFetching} />;
  if (!preview) return null;

  return (
    <>
      <WarningBanners preview={preview} />
      <View className="flex-row gap-1.5 px-1">
        <Icon name="notifications-outline" size={17} color="text-muted" />
        <Text variant="caption" color="text-muted" className="shrink">
          {formatRecipients(preview.recipientCount)}
        </Text>
      </View>
    </>
  );
}
