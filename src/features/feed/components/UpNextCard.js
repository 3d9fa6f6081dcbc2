import { memo } from 'react';
import { View } from 'react-native';
import { useAccount, useIsOffline } from '../../../api/SessionProvider';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinDetails, joinPhrases } from '../../../lib/text';
import { useNow, useToday } from '../../../lib/useNow';
import { MOVED_BADGE } from '../../occurrences/badges';
import { EventThumbnail } from '../../occurrences/components/EventThumbnail';
import { FamilyRsvpBadges } from '../../occurrences/components/FamilyRsvpBadges';
import { FamilyRsvpButton } from '../../occurrences/components/FamilyRsvpButton';
import { RsvpButtons } from '../../occurrences/components/RsvpButtons';
import { useOccurrenceWithQueue } from '../../occurrences/mutationQueue/store';
import { formatStartSummary, formatTimeOnDate } from '../../occurrences/schedule';
import { useEligiblePeople } from '../../occurrences/useEligiblePeople';
import { formatVenueSummary } from '../../occurrences/venues';

function RsvpControl({ occurrence, hasFamily }) {
  const { isGuest, userId } = useAccount();
  if (isGuest) return <Button label="Sign in to RSVP" size="small" onPress={openSignIn} />;
  if (hasFamily) {
    // The key closes an open sheet when the card moves on to another occurrence.
    return (
      <FamilyRsvpButton
        key={occurrence.id}
        occurrence={occurrence}
        size="small"
        answeredTone="hero"
      />
    );
  }
  return <RsvpButtons occurrence={occurrence} userId={userId} size="small" unselectedTone="hero" />;
}

function RsvpStatus({ occurrence: { goingCount, rsvps } }) {
  const isWaiting = useIsOffline() && rsvps.some((rsvp) => rsvp.isPending);
  if (!isWaiting && goingCount === 0) return null;

  return (
    <Text variant="caption" color="on-hero-muted">
      {isWaiting ? 'Waiting to send' : `${goingCount} going`}
    </Text>
  );
}

export const UpNextCard = memo(function UpNextCard({ occurrence: storedOccurrence, onOpen }) {
  const occurrence = useOccurrenceWithQueue(storedOccurrence);
  const hasFamily = useEligiblePeople(occurrence).length > 1;
  const status = Date.parse(occurrence.startsAt) <= useNow() ? 'Happening now' : 'Up next';
  const isMoved = Boolean(occurrence.rescheduledFrom);
  const today = useToday();
  const formatSchedule = occurrence.startDate < today ? formatTimeOnDate : formatStartSummary;
  const time = formatSchedule(occurrence, today);
  const caption = joinDetails(occurrence.calendarName, formatVenueSummary(occurrence));

  return (
    <HeroCard>
      <Touchable
        label={joinPhrases([occurrence.title, time, caption, status, isMoved && MOVED_BADGE.label])}
        className="gap-3"
        onPress={() => onOpen(occurrence.id)}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge label={status} tone="accent" />
          {isMoved && <Badge {...MOVED_BADGE} />}
          <Text variant="caption" color="on-hero-muted" className="shrink grow">
            {time}
          </Text>
          {occurrence.rrule && <Icon name="repeat" size={18} color="on-hero" />}
        </View>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="title" color="on-hero" numberOfLines={3}>
              {occurrence.title}
            </Text>
            <Text variant="caption" color="on-hero-muted">
              {caption}
            </Text>
          </View>
          {occurrence.posterUrl && <EventThumbnail event={occurrence} />}
        </View>
      </Touchable>
      {hasFamily && <FamilyRsvpBadges occurrence={storedOccurrence} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RsvpControl occurrence={storedOccurrence} hasFamily={hasFamily} />
        <RsvpStatus occurrence={occurrence} />
      </View>
    </HeroCard>
  );
});
