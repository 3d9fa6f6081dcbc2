import { View } from 'react-native';
import { HeroCard } from '../../../components/ui/Card';
import { LinkedText } from '../../../components/ui/LinkedText';
import { getHeadingVariant } from '../../../components/ui/ScreenHeader';
import { Text } from '../../../components/ui/Text';
import { formatCount, joinDetails } from '../../../lib/text';
import { CalendarAvatar } from '../../calendars/components/CalendarAvatar';
import { describeCalendar } from '../../calendars/organizations';
import { useFollowedCalendarIds } from '../../follows/api';
import { FollowButton } from '../../follows/components/FollowButton';
import { MembershipBadge } from '../../joining/components/MembershipBadge';

export function CalendarHero({ calendar, isMember, canViewDetails }) {
  const isFollowed = useFollowedCalendarIds()?.includes(calendar.id);
  const summary = joinDetails(
    describeCalendar(calendar),
    calendar.memberCount > 0 && formatCount(calendar.memberCount, 'member'),
  );

  return (
    <HeroCard>
      <View className="flex-row gap-2">
        <CalendarAvatar calendar={calendar} tone="accent" />
        <View className="flex-1 flex-row flex-wrap content-center items-center justify-end gap-2">
          {isMember && <MembershipBadge status="active" />}
          {(canViewDetails || isFollowed) && (
            <FollowButton calendar={calendar} followedTone="hero" />
          )}
        </View>
      </View>
      <View className="gap-0.5">
        <Text
          role="heading"
          aria-level={1}
          variant={getHeadingVariant(calendar.name)}
          color="on-hero"
        >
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
