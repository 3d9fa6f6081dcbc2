import { View } from 'react-native';
import { useAccount, useIsOffline } from '../../../api/SessionProvider';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { joinDetails } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';
import { countGuests, findGuestCountRsvp, listGuestWrites, MAX_GUEST_COUNT } from '../familyRsvps';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../mutationQueue/store';
import { countGoing, findRsvp } from '../rsvps';

function formatGoingCount(occurrence, { userId, isShort }) {
  const { goingCount, rsvps } = occurrence;
  if (goingCount === 0) return 'Nobody is going yet';
  if (isShort) return `${goingCount} going in all`;
  const ownCount = countGoing(rsvps);
  if (ownCount > 1) return `${goingCount} going, including your ${ownCount}`;
  const isGoing = findRsvp(occurrence, userId)?.answer === 'going';
  return isGoing ? `${goingCount} going, including you` : `${goingCount} going in all`;
}

export function GoingCount({ occurrence: storedOccurrence, isShort = false, className }) {
  const occurrence = useOccurrenceWithQueue(storedOccurrence);
  const { userId } = useAccount();
  const isWaiting = useIsOffline() && occurrence.rsvps.some((rsvp) => rsvp.isPending);
  return (
    <Text variant="caption" color="text-muted" aria-live="polite" className={className}>
      {joinDetails(
        formatGoingCount(occurrence, { userId, isShort }),
        isWaiting && 'Sends when you’re online',
      )}
    </Text>
  );
}

/** The going count and, once someone in the family may attend, the stepper for their guests. */
export function GuestCountRow({ occurrence, title }) {
  const { rsvps } = useOccurrenceWithQueue(occurrence);
  const enqueueWrite = useEnqueueWrite();
  const { isCompact } = useLayout();
  if (!findGuestCountRsvp(rsvps))
    return <GoingCount occurrence={occurrence} className="text-center" />;

  function setGuestCount(guestCount) {
    for (const write of listGuestWrites(rsvps, guestCount - countGuests(rsvps))) {
      enqueueWrite(occurrence, write);
    }
  }

  return (
    <View className="flex-row items-center gap-3 pl-1.5">
      <View className="flex-1">
        <Text variant="headline">{title}</Text>
        <GoingCount occurrence={occurrence} isShort={isCompact} />
      </View>
      <Stepper
        value={countGuests(rsvps)}
        min={0}
        max={MAX_GUEST_COUNT}
        decreaseLabel="Remove a guest"
        increaseLabel="Add a guest"
        onChange={setGuestCount}
      />
    </View>
  );
}
