import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** A whole screen, with a way back, around an EmptyState. */
export function EmptyStateScreen({ hasCloseIcon, onRefresh, ...props }) {
  return (
    <Screen topBar={<TopBar hasCloseIcon={hasCloseIcon} />} onRefresh={onRefresh}>
      <EmptyState {...props} />
    </Screen>
  );
}
