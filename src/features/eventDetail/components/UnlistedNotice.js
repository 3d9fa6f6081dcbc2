import { router } from 'expo-router';
import { useContext } from 'react';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { DetailPaneContext } from '../../../components/ui/SplitView';

/** Replaces an occurrence that the screen has shown and the server no longer returns. */
export function UnlistedNotice({ calendarId }) {
  const isInDetailPane = useContext(DetailPaneContext);
  const path = `/calendars/${calendarId}`;
  return (
    <NoticeScreen
      isAnnounced
      icon="calendar"
      title="This date is no longer listed"
      message="The schedule may have changed, or the event is now for members only."
      actionLabel="See the calendar"
      onAction={() => (isInDetailPane ? router.push(path) : router.replace(path))}
    />
  );
}
