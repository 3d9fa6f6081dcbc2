import { router } from 'expo-router';
import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { formatList, getFirstName } from '../../../lib/text';

export function AccountSection({ profile }) {
  const dependentNames = profile.dependents.map(({ displayName }) => getFirstName(displayName));
  return (
    <RowGroup>
      <ListRow
        title={profile.displayName}
        subtitle={profile.email}
        leading={<Avatar name={profile.displayName} tone="accent" />}
        onPress={() => router.push('/account/details')}
      />
      {profile.isAdult && (
        <ListRow
          icon="people-outline"
          title="Family"
          subtitle={formatList(dependentNames) || 'RSVP for your children'}
          onPress={() => router.push('/family')}
        />
      )}
      <ListRow icon="heart-outline" title="Service hours" onPress={() => router.push('/hours')} />
      {profile.memberCalendarIds.length > 0 && (
        <ListRow
          icon="git-compare-outline"
          title="Your suggestions"
          onPress={() => router.push('/suggestions')}
        />
      )}
      {profile.isAdmin && (
        <ListRow
          icon="shield-checkmark-outline"
          title="Admin queue"
          subtitle="Calendar requests and reports"
          onPress={() => router.push('/admin')}
        />
      )}
    </RowGroup>
  );
}
