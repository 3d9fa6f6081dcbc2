import { useAccount } from '../../api/SessionProvider';
import { Avatar } from '../../components/ui/Avatar';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useProfile } from '../currentUser/api';
import { SignInPrompt } from '../currentUser/components/SignInPrompt';
import { SignOutButton } from './components/SignOutButton';

function AccountSummary() {
  const profileQuery = useProfile();
  if (!profileQuery.data) return <QueryFallback query={profileQuery} />;

  const { displayName, email } = profileQuery.data;
  return (
    <RowGroup>
      <ListRow
        title={displayName}
        subtitle={email}
        leading={<Avatar name={displayName} tone="accent" />}
      />
    </RowGroup>
  );
}

export function ProfileScreen() {
  const { isGuest } = useAccount();
  return (
    <Screen>
      <ScreenHeader overline="Account" title="Profile" />
      {isGuest ? (
        <SignInPrompt
          icon="person"
          title="You’re browsing as a guest"
          message="A free account lets you RSVP, save events and join your chapter."
        />
      ) : (
        <>
          <AccountSummary />
          <SignOutButton />
        </>
      )}
    </Screen>
  );
}
