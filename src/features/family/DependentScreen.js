import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { HeroCard, RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QuarterCircles } from '../../components/ui/QuarterCircles';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { getFirstName, joinPhrases } from '../../lib/text';
import { useColors } from '../../theme/useColors';
import { CalendarAvatar } from '../calendars/components/CalendarAvatar';
import { ConfirmedActionButton } from '../calendars/components/ConfirmedActionButton';
import { ORGANIZATIONS } from '../calendars/organizations';
import { MembershipBadge, STATUS_BADGES } from '../joining/components/MembershipBadge';
import {
  findGuardianInvite,
  useDeleteDependent,
  useGuardianInvites,
  useRefreshFamily,
} from './api';
import { DependentGate, returnToFamily } from './components/FamilyGate';
import { ClaimantCard } from './components/GuardianInviteCards';
import { GuardiansSection } from './components/GuardiansSection';

function DependentHero({ dependent: { displayName, age, birthYear, birthMonth } }) {
  const colors = useColors();
  return (
    <HeroCard>
      <QuarterCircles color={colors['on-hero-muted']} corner="top" />
      <Avatar name={displayName} tone="accent" />
      <View>
        <Text role="heading" aria-level={1} variant="display" color="on-hero">
          {displayName}
        </Text>
        <Text variant="caption" color="on-hero-muted">
          Age {age} · Born {format(new Date(birthYear, birthMonth - 1), 'MMMM yyyy')}
        </Text>
      </View>
    </HeroCard>
  );
}

function ChaptersSection({ dependent: { id, memberships } }) {
  return (
    <Section title="Chapters">
      <RowGroup>
        {memberships.map(({ calendarId, calendarName, organization, status }) => (
          <ListRow
            key={calendarId}
            title={calendarName}
            subtitle={ORGANIZATIONS[organization].name}
            label={joinPhrases([
              calendarName,
              ORGANIZATIONS[organization].name,
              STATUS_BADGES[status].label,
            ])}
            leading={<CalendarAvatar calendar={{ name: calendarName, organization }} />}
            trailing={<MembershipBadge status={status} />}
            onPress={() => router.push(`/calendars/${calendarId}`)}
          />
        ))}
        <ListRow
          icon="compass-outline"
          title={memberships.length > 0 ? 'Find another chapter' : 'Find their chapter'}
          onPress={() => router.dismissTo('/calendars')}
        />
        <ListRow
          icon="heart-outline"
          title="Service hours"
          onPress={() => router.push(`/hours?userId=${id}`)}
        />
      </RowGroup>
    </Section>
  );
}

function OwnAccountSection({ dependent: { id, displayName, canHaveAccount } }) {
  return (
    <Section title="Growing up">
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={`Give ${getFirstName(displayName)} an account`}
          titleColor={canHaveAccount ? 'text' : 'text-muted'}
          subtitle={
            canHaveAccount ? 'Their own sign-in, with history kept' : 'Available from age 13'
          }
          onPress={canHaveAccount ? () => router.push(`/family/${id}/account`) : undefined}
        />
      </RowGroup>
    </Section>
  );
}

function DeleteDependentButton({ dependent: { id, displayName, guardians } }) {
  const firstName = getFirstName(displayName);
  const scope = guardians.length > 1 ? ', for both guardians' : '';
  return (
    <ConfirmedActionButton
      label={`Delete ${firstName}’s profile`}
      tone="plain"
      confirmation={{
        title: `Delete ${firstName}’s profile?`,
        message: `Their memberships, offices, RSVPs and service hours are erased${scope}. This can’t be undone.`,
        confirmLabel: 'Delete for good',
      }}
      mutation={useDeleteDependent()}
      variables={{ dependentId: id }}
      successMessage={`${firstName}’s profile is deleted`}
      onSuccess={returnToFamily}
    />
  );
}

function DependentDetails({ dependent }) {
  const claimant = findGuardianInvite(useGuardianInvites(), dependent.id)?.claimant;
  const topBar = (
    <TopBar>
      <Button
        label="Edit"
        icon="create-outline"
        size="medium"
        tone="surface"
        onPress={() => router.push(`/family/${dependent.id}/edit`)}
      />
    </TopBar>
  );
  return (
    <Screen topBar={topBar} onRefresh={useRefreshFamily()}>
      <OfflineChangesBar />
      <DependentHero dependent={dependent} />
      {claimant && <ClaimantCard dependent={dependent} claimant={claimant} />}
      <ChaptersSection dependent={dependent} />
      <GuardiansSection dependent={dependent} />
      <OwnAccountSection dependent={dependent} />
      <DeleteDependentButton dependent={dependent} />
    </Screen>
  );
}

export function DependentScreen() {
  return <DependentGate Content={DependentDetails} />;
}
