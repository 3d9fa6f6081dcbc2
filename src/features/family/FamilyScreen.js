import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { joinDetails } from '../../lib/text';
import { findGuardianInvite, useGuardianInvites, useRefreshFamily } from './api';
import { FamilyGate } from './components/FamilyGate';

const WAITING_NOTICE = {
  title: 'Waiting to be confirmed',
  message: 'The child shows up here once the guardian who gave you the code confirms it’s you.',
};

function describeChapters(memberships) {
  const calendarNames = memberships
    .filter(({ status }) => status === 'active')
    .map(({ calendarName }) => calendarName);
  if (calendarNames.length > 0) return joinDetails(...calendarNames);
  const isPending = memberships.some(({ status }) => status === 'requested');
  return isPending ? 'Request pending' : 'No chapter yet';
}

function DependentRow({ dependent: { id, displayName, age, memberships }, hasClaimant }) {
  return (
    <ListRow
      title={displayName}
      subtitle={
        hasClaimant
          ? 'Someone used your guardian code'
          : joinDetails(`Age ${age}`, describeChapters(memberships))
      }
      leading={<Avatar name={displayName} tone="accentContainer" />}
      trailing={hasClaimant ? <Badge label="Review" tone="accent" /> : undefined}
      onPress={() => router.push(`/family/${id}`)}
    />
  );
}

/** While `isWaiting` for a shared child, adding one would most likely make a duplicate. */
function AddButtons({ isWaiting }) {
  return (
    <>
      <Button
        label={isWaiting ? 'Add a different child' : 'Add a child'}
        icon="add"
        tone={isWaiting ? 'surface' : 'accent'}
        onPress={() => router.push('/family/new')}
      />
      <Button
        label="Enter a guardian code"
        tone="plain"
        onPress={() => router.push('/family/code')}
      />
    </>
  );
}

function EmptyFamily({ isWaiting }) {
  if (isWaiting) {
    return (
      <EmptyState icon="hourglass" {...WAITING_NOTICE}>
        <AddButtons isWaiting />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="people"
      title="Bring your kids along"
      message="Add a child to join a chapter and RSVP for them. They don’t need an email or a phone."
    >
      <AddButtons />
    </EmptyState>
  );
}

/** The polled list is the first to show a dependent whom another guardian has just shared. */
function useRefreshOnChange(dependents, invitesQuery) {
  const refreshFamily = useEffectEvent(useRefreshFamily());
  const hasChanged = invitesQuery.data && invitesQuery.data.items.length !== dependents.length;
  useEffect(() => {
    if (hasChanged) refreshFamily();
  }, [hasChanged]);
}

function Family({ profile: { dependents } }) {
  const invitesQuery = useGuardianInvites();
  const hasDependents = dependents.length > 0;
  const isWaiting = invitesQuery.data?.pendingClaimCount > 0;
  useRefreshOnChange(dependents, invitesQuery);

  return (
    <FormScreen
      overline="Account"
      title="Family"
      description={hasDependents && 'You see their events and RSVP for them.'}
      onRefresh={useRefreshFamily()}
    >
      <OfflineChangesBar />
      {hasDependents ? (
        <>
          {isWaiting && <Banner icon="time-outline" {...WAITING_NOTICE} />}
          <RowGroup>
            {dependents.map((dependent) => (
              <DependentRow
                key={dependent.id}
                dependent={dependent}
                hasClaimant={Boolean(findGuardianInvite(invitesQuery, dependent.id)?.claimant)}
              />
            ))}
          </RowGroup>
          <AddButtons isWaiting={isWaiting} />
        </>
      ) : (
        <EmptyFamily isWaiting={isWaiting} />
      )}
    </FormScreen>
  );
}

export function FamilyScreen() {
  return <FamilyGate Content={Family} />;
}
