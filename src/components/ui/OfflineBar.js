import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { useContext } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../api/SessionProvider';
import { formatInstant } from '../../lib/dates';
import { Icon } from './Icon';
import { DetailPaneContext } from './SplitView';
import { Text } from './Text';

function formatMessage(updatedAt) {
  if (!updatedAt) return 'Offline';
  return `Offline, last updated ${isToday(updatedAt) ? format(updatedAt, 'h:mm a') : formatInstant(updatedAt)}`;
}

/** Shows while offline. `updatedAt` is a query's `dataUpdatedAt`; `message` replaces the wording. */
export function OfflineBar({ updatedAt, message }) {
  // The list beside a detail pane already shows the plain bar.
  const isRedundant = useContext(DetailPaneContext) && !message;
  if (!useIsOffline() || isRedundant) return null;

  return (
    <View
      accessible
      role="status"
      className="min-h-[36px] flex-row items-center justify-center gap-1.5 rounded-card bg-accent-container px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={17} color="on-accent-container" />
      <Text variant="caption" weight="semibold" color="on-accent-container" className="shrink">
        {message ?? formatMessage(updatedAt)}
      </Text>
    </View>
  );
}

/** Says why a manager's actions are disabled. */
export function OfflineChangesBar() {
  return <OfflineBar message="Offline. Changes need a connection." />;
}
