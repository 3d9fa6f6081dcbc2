import { useAccount } from '../../../api/SessionProvider';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useMembership, useProfile } from '../../currentUser/api';
import { SignInPrompt } from '../../currentUser/components/SignInPrompt';
import { canManage } from '../sections';

/** Shows `children` to a user who can open the section, or any section without `sectionName`. */
export function ManageGate({ calendarId, sectionName, children }) {
  const { isGuest } = useAccount();
  const profileQuery = useProfile();
  const membership = useMembership(calendarId);

  if (canManage(membership, sectionName)) return children;
  if (!isGuest && !profileQuery.data) return <QueryFallbackScreen query={profileQuery} />;

  return (
    <Screen topBar={<TopBar />} onRefresh={isGuest ? undefined : profileQuery.refetch}>
      {isGuest ? (
        <SignInPrompt
          icon="key"
          title="Sign in to manage this chapter"
          message="Advisors and officers run their chapter from here."
        />
      ) : (
        <EmptyState
          icon="lock-closed"
          title="You don’t have access to this"
          message="If you need it, ask one of the chapter’s advisors."
        />
      )}
    </Screen>
  );
}
