import { OfflineBar } from '../../../components/ui/OfflineBar';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useCalendar } from '../api';

/** Says why a manager's actions are disabled. */
export function OfflineChangesBar() {
  return <OfflineBar message="Offline. Changes need a connection." />;
}

/** The header of a Manage screen, under the calendar's name. */
export function ManageHeader({ calendarId, ...headerProps }) {
  const { data: calendar } = useCalendar(calendarId);
  return (
    <>
      <ScreenHeader overline={calendar?.name ?? 'Chapter'} {...headerProps} />
      <OfflineChangesBar />
    </>
  );
}
