import { router } from 'expo-router';
import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import {
  findPersonMembership,
  isActiveMember,
  useFamily,
  useIsMemberViewer,
} from '../../currentUser/family';
import { FamilyMemberships } from '../../joining/components/FamilyMemberships';
import { JoinButton } from '../../joining/components/JoinButton';
import { LeaveButton } from '../../joining/components/LeaveButton';
import { SetupPrompt } from '../../manage/components/SetupPrompt';
import { OfficersSection } from '../../offices/components/OfficersSection';
import { AddressRow } from '../../places/components/AddressRow';
import { ReportButton } from '../../reports/components/ReportButton';
import { CalendarHero } from './CalendarHero';
import { UpcomingEvents } from './UpcomingEvents';

function CalendarDetails({ calendar, isMember }) {
  const { meetingSchedule, address } = calendar;
  const hasMeetingInfo = Boolean(meetingSchedule || address);
  return (
    <>
      {(hasMeetingInfo || isMember) && (
        <RowGroup>
          {hasMeetingInfo && (
            <AddressRow
              icon={meetingSchedule ? 'repeat' : 'location-outline'}
              title={meetingSchedule || 'Meeting place'}
              address={address}
            />
          )}
          {isMember && (
            <ListRow
              icon="people-outline"
              title="Member list"
              onPress={() => router.push(`/calendars/${calendar.id}/members`)}
            />
          )}
        </RowGroup>
      )}
      <OfficersSection calendarId={calendar.id} />
      <Section title="Upcoming">
        <UpcomingEvents calendarId={calendar.id} />
      </Section>
    </>
  );
}

/** `calendar` is a Calendar, or offline possibly only its summary from the cached list. */
export function CalendarContent({ calendar }) {
  const family = useFamily();
  const members = family.filter((person) => isActiveMember(person, calendar.id));
  const hasMembership = family.some((person) => findPersonMembership(person, calendar.id));
  const isMember = useIsMemberViewer(calendar.id);
  const isPublic = calendar.visibility === 'public';
  // The server sends the details after an approval that the cached profile does not show yet.
  const canViewDetails = isPublic || isMember || Number.isInteger(calendar.memberCount);

  return (
    <>
      <CalendarHero calendar={calendar} isMember={isMember} canViewDetails={canViewDetails} />
      <SetupPrompt calendarId={calendar.id} />
      <FamilyMemberships calendarId={calendar.id} />
      <JoinButton
        calendar={calendar}
        icon="person-add-outline"
        tone={isPublic || hasMembership ? 'surface' : 'accent'}
      />
      {canViewDetails ? (
        <CalendarDetails calendar={calendar} isMember={isMember} />
      ) : (
        <EmptyState
          icon="lock-closed"
          title="This calendar is private"
          message="Only members can see its events."
        />
      )}
      <View className="flex-row flex-wrap justify-center gap-2">
        {members.map((person) => (
          <LeaveButton key={person.id} calendar={calendar} person={person} />
        ))}
        <ReportButton calendarId={calendar.id} />
      </View>
    </>
  );
}
