import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { HeroCard } from '../../../components/ui/Card';
import { LinkedText } from '../../../components/ui/LinkedText';
import { Text } from '../../../components/ui/Text';
import { formatCount, joinDetails } from '../../../lib/text';
import { CalendarAvatar } from '../../calendars/components/CalendarAvatar';
import { ORGANIZATIONS } from '../../calendars/organizations';
import { useMembership } from '../../currentUser/api';
import { useFollowedCalendarIds } from '../../follows/api';
import { FollowButton } from '../../follows/components/FollowButton';

export function CalendarHero({ calendar, canViewDetails }) {
  const isMember = useMembership(calendar.id)?.status === 'active';
  const isFollowed = useFollowedCalendarIds()?.includes(calendar.id);
  const summary = joinDetails(
    ORGANIZATIONS[calendar.organization].name,
    `${calendar.city}, ${calendar.state}`,
    canViewDetails && formatCount(calendar.memberCount, 'member'),
  );

  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center gap-2">
        <CalendarAvatar calendar={calendar} tone="accent" />
        <View className="grow" />
        {isMember && <Badge label="Joined" icon="checkmark" tone="success" />}
        {(canViewDetails || isFollowed) && <FollowButton calendar={calendar} followedTone="hero" />}
      </View>
      <View>
        <Text role="heading" aria-level={1} variant="display" color="on-hero">
          {calendar.name}
        </Text>
        <Text variant="caption" color="on-hero-muted">
          {summary}
        </Text>
      </View>
      {Boolean(calendar.description) && <LinkedText text={calendar.description} color="on-hero" />}
    </HeroCard>
  );
}
