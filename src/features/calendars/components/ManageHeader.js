import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useCalendar } from '../api';

/** The header of a Manage screen, under the calendar's name. */
export function ManageHeader({ calendarId, hasOfflineBar = true, ...headerProps }) {
  const { data: calendar } = useCalendar(calendarId);
  return (
    <>
      <ScreenHeader overline={calendar?.name ?? 'Chapter'} {...headerProps} />
      {hasOfflineBar && <OfflineChangesBar />}
    </>
  );
}
