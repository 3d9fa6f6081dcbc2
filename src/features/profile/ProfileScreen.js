import { router } from 'expo-router';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SignInPrompt } from '../../components/ui/SignInPrompt';
import { useFeedback } from '../../components/ui/useFeedback';
import { useTabLeaveGuard } from '../../components/ui/useTabLeaveGuard';
import { useProfile, useUpdateProfile } from '../currentUser/api';
import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { CalendarsSection } from './components/CalendarsSection';
import { ChaptersSection } from './components/ChaptersSection';
import { NotificationsSection } from './components/NotificationsSection';
import { SaveBar } from './components/SaveBar';
import { SecurityBanners } from './components/SecurityBanners';
import { SecuritySection } from './components/SecuritySection';
import { SignOutButton } from './components/SignOutButton';
import { useSettingsDraft } from './useSettingsDraft';

function ProfileHeader() {
  return <ScreenHeader overline="Account" title="Profile" />;
}

function ProfileSettings({ query }) {
  const profile = query.data;
  const draft = useSettingsDraft(profile);
  const update = useUpdateProfile();
  const { reportSuccess, reportFailure } = useFeedback();
  useTabLeaveGuard(draft.hasChanges, draft.clearEdits);

  function editValues(values) {
    if (update.isError) update.reset();
    draft.editValues(values);
  }

  function saveChanges() {
    update.mutate(draft.changes, {
      onSuccess(savedProfile) {
        draft.clearSavedEdits(savedProfile);
        reportSuccess('Settings saved');
      },
      onError: () => reportFailure(),
    });
  }

  const saveBar = <SaveBar mutation={update} onSave={saveChanges} onDiscard={draft.clearEdits} />;
  return (
    <Screen footer={draft.hasChanges ? saveBar : null} onRefresh={query.refetch}>
      <ProfileHeader />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <SecurityBanners profile={profile} />
      <AccountSection profile={profile} />
      <ChaptersSection />
      <NotificationsSection values={draft.values} onChange={editValues} />
      <SecuritySection profile={profile} />
      <CalendarsSection profile={profile} />
      <AboutSection />
      <SignOutButton />
      <Button label="Delete account" tone="plain" onPress={() => router.push('/account/delete')} />
    </Screen>
  );
}

export function ProfileScreen() {
  const { isGuest } = useAccount();
  const query = useProfile();
  if (query.data) return <ProfileSettings query={query} />;

  return (
    <Screen>
      <ProfileHeader />
      {isGuest ? (
        <SignInPrompt
          icon="person"
          title="You’re browsing as a guest"
          message="A free account lets you RSVP, save events and join your chapter."
        />
      ) : (
        <>
          <QueryFallback query={query} />
          <SignOutButton />
        </>
      )}
      <AboutSection />
    </Screen>
  );
}
