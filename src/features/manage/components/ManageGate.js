import { router } from 'expo-router';
import { useAccount } from '../../../api/SessionProvider';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { SignInPromptScreen } from '../../../components/ui/SignInPrompt';
import { useMembership, useProfile } from '../../currentUser/api';
import { canManage } from '../sections';

/** Shows `children` to a user who can open the section, or any section without `sectionName`. */
export function ManageGate({ calendarId, sectionName, children }) {
  const { isGuest } = useAccount();
  const profileQuery = useProfile();
  const membership = useMembership(calendarId);

  if (canManage(membership, sectionName)) return children;
  if (isGuest) {
    return (
      <SignInPromptScreen
        icon="key"
        title="Sign in to manage this chapter"
        message="Advisors and officers run their chapter from here."
      />
    );
  }
  if (!profileQuery.data) return <QueryFallbackScreen query={profileQuery} />;

  return (
    <NoticeScreen
      icon="lock-closed"
      title="You don’t have access to this"
      message="If you need it, ask an advisor."
      actionLabel="Open the calendar"
      onAction={() => router.dismissTo(`/calendars/${calendarId}`)}
      onRefresh={profileQuery.refetch}
    />
  );
}
