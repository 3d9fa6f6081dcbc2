import { memo } from 'react';
import { View } from 'react-native';
import { BadgeList } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinDetails, joinPhrases } from '../../../lib/text';
import { getToday } from '../../../lib/useNow';
import { useFamily } from '../../currentUser/family';
import { listBadges } from '../badges';
import { useOccurrenceWithQueue } from '../mutationQueue/store';
import { formatStartSummary, formatTimeOnDate } from '../schedule';
import { formatVenueSummary } from '../venues';
import { EventThumbnail } from './EventThumbnail';

/**
 * `headerDate` is the date of the day header above the card, and `hasDate` is for a card without
 * one. `hasVenue` shows the venue, not the calendar.
 */
export const OccurrenceCard = memo(function OccurrenceCard({
  occurrence: storedOccurrence,
  headerDate,
  hasDate = false,
  hasVenue = false,
  hasGoingCount = false,
  isSelected = false,
  onOpen,
}) {
  const occurrence = useOccurrenceWithQueue(storedOccurrence);
  const { title, status, isBookmarked } = occurrence;
  const isMembersOnly = occurrence.visibility === 'members';
  const badges = listBadges(occurrence, useFamily(), { hasGoingCount });
  const venueSummary = formatVenueSummary(occurrence);
  const time = joinDetails(
    hasDate ? formatStartSummary(occurrence, getToday()) : formatTimeOnDate(occurrence, headerDate),
    occurrence.agendaSessions && !hasVenue && venueSummary,
  );
  const caption = hasVenue ? venueSummary : occurrence.calendarName;
  const labelParts = [
    title,
    time,
    caption,
    ...badges.map(({ label, accessibilityLabel }) => accessibilityLabel ?? label),
    isMembersOnly && 'Members only',
    isBookmarked && 'Bookmarked',
  ];

  return (
    <Touchable
      label={joinPhrases(labelParts)}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onOpen(occurrence.id)}
      className={`flex-row gap-3 p-3 ${isSelected ? 'bg-accent-container' : 'bg-surface'}`}
    >
      <EventThumbnail event={occurrence} />
      <View className="flex-1 justify-center">
        <View className="flex-row gap-2">
          <Text
            variant="headline"
            numberOfLines={3}
            color={status === 'cancelled' ? 'text-muted' : 'text'}
            className={`flex-1 ${status === 'cancelled' ? 'line-through' : 'no-underline'}`}
          >
            {title}
          </Text>
          {isMembersOnly && <Icon name="lock-closed" size={15} color="text-muted" />}
          {isBookmarked && <Icon name="bookmark" size={15} color="on-accent-container" />}
        </View>
        <Text variant="caption">{time}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          {Boolean(caption) && (
            <View className="min-h-[24px] shrink grow justify-center">
              <Text variant="caption" color="text-muted" numberOfLines={2}>
                {caption}
              </Text>
            </View>
          )}
          <BadgeList badges={badges} />
        </View>
      </View>
    </Touchable>
  );
});
