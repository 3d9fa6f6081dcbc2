import { router } from 'expo-router';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { FieldError } from '../../components/ui/FieldError';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { useFeedback } from '../../components/ui/useFeedback';
import { formatList } from '../../lib/text';
import { getAuthErrorMessage } from '../auth/messages';
import { useDeleteAccount } from './api';
import { AccountScreenGate } from './components/AccountScreenGate';

/** Names the dependents who are deleted with the account. Empty if there are none. */
function describeDependentDeletion({ dependents }) {
  const names = dependents
    .filter(({ guardians }) => guardians.length === 1)
    .map(({ displayName }) => displayName);
  if (names.length === 0) return '';
  const profiles = names.length === 1 ? 'profile' : 'profiles';
  return `This also deletes the ${profiles} of ${formatList(names)}, with their memberships and service hours.`;
}

function AccountDeletion({ profile }) {
  const dependentWarning = describeDependentDeletion(profile);
  const requestConfirmation = useConfirmation();
  const { reportSuccess } = useFeedback();
  const deletion = useDeleteAccount(() => {
    reportSuccess('Your account is deleted');
    router.dismissTo('/');
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete it for good?',
      message: `The account for ${profile.email} can’t be brought back. ${dependentWarning}`.trim(),
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <FormScreen
      overline="Account"
      title="Delete your account"
      description="This takes effect right away and can’t be undone."
    >
      <RowGroup>
        <ListRow
          icon="people-outline"
          title="You leave your chapters"
          subtitle="Your memberships and offices end."
        />
        <ListRow
          icon="trash-outline"
          title="Your data is erased"
          subtitle="Profile, RSVPs, bookmarks and hours."
        />
        <ListRow
          icon="calendar-outline"
          title="Events you wrote stay"
          subtitle="Without your name on them."
        />
      </RowGroup>
      {profile.memberships.some((membership) => membership.isAdvisor) && (
        <Banner
          icon="warning-outline"
          title="You’re an advisor"
          message="If you’re the only one, make another adult an advisor first, so your chapter isn’t left without one."
        />
      )}
      {dependentWarning !== '' && (
        <Banner
          icon="warning-outline"
          tone="danger"
          title="You’re the only guardian"
          message={`${dependentWarning} To keep them, invite a second guardian under Family first.`}
        />
      )}
      <FieldError message={getAuthErrorMessage(deletion.error)} />
      <Button
        label="Delete my account"
        tone="danger"
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </FormScreen>
  );
}

export function DeleteAccountScreen() {
  return <AccountScreenGate requiresRecentSignIn Content={AccountDeletion} />;
}
