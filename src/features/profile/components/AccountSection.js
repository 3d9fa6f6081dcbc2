import { router } from 'expo-router';
import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';

export function AccountSection({ profile }) {
  return (
    <RowGroup>
      <ListRow
        title={profile.displayName}
        subtitle={profile.email}
        leading={<Avatar name={profile.displayName} tone="accent" />}
        onPress={() => router.push('/account/details')}
      />
      <ListRow icon="heart-outline" title="Service hours" onPress={() => router.push('/hours')} />
      {profile.memberships.some(({ status }) => status === 'active') && (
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
