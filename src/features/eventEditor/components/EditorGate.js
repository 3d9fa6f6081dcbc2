import { router } from 'expo-router';
import { useAccount } from '../../../api/SessionProvider';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { SignInPromptScreen } from '../../../components/ui/SignInPrompt';
import { useCalendar } from '../../calendars/api';
import { useHasPermission, useProfile } from '../../currentUser/api';

/** Renders `children(calendar)` for a user who may edit the calendar's events. */
export function EditorGate({ calendarId, children }) {
  const { isGuest } = useAccount();
  const profileQuery = useProfile();
  const calendarQuery = useCalendar(calendarId);
  const canEditEvents = useHasPermission(calendarId, 'editEvents');

  if (isGuest) {
    return (
      <SignInPromptScreen
        hasCloseIcon
        icon="create"
        title="Sign in to edit events"
        message="Advisors and officers publish their chapter’s events here."
      />
    );
  }

  const pendingQuery = [profileQuery, calendarQuery].find((query) => !query.data);
  if (pendingQuery) return <QueryFallbackScreen query={pendingQuery} />;
  if (canEditEvents) return children(calendarQuery.data);

  return (
    <NoticeScreen
      hasCloseIcon
      icon="lock-closed"
      title="Editing isn’t available"
      message={`Only advisors and current officers of ${calendarQuery.data.name} can edit its events. Members can suggest a change from an event’s page.`}
      actionLabel="See the calendar"
      onAction={() => router.dismissTo(`/calendars/${calendarId}`)}
    />
  );
}
