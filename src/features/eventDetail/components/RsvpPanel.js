import { View } from 'react-native';
import { useAccount, useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { joinDetails } from '../../../lib/text';
import { useNow } from '../../../lib/useNow';
import { useLayout } from '../../../theme/useLayout';
import { openSignIn } from '../../currentUser/components/SignInPrompt';
import { RsvpButtons } from '../../occurrences/components/RsvpButtons';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../../occurrences/mutationQueue/store';
import { countGoing, findRsvp } from '../../occurrences/rsvps';
import { hasEnded } from '../../occurrences/schedule';

const MAX_GUEST_COUNT = 3;

function formatGoingCount({ goingCount, rsvps }) {
  if (goingCount === 0) return 'Nobody is going yet';
  const ownCount = countGoing(rsvps);
  if (ownCount === 0) return `${goingCount} going`;
  return `${goingCount} going, including ${ownCount === 1 ? 'you' : `your ${ownCount}`}`;
}

function GoingCount({ occurrence: storedOccurrence, className }) {
  const occurrence = useOccurrenceWithQueue(storedOccurrence);
  const isWaiting = useIsOffline() && occurrence.rsvps.some((rsvp) => rsvp.isPending);
  return (
    <Text variant="caption" color="text-muted" aria-live="polite" className={className}>
      {joinDetails(formatGoingCount(occurrence), isWaiting && 'Sends when you’re online')}
    </Text>
  );
}

function GuestCountRow({ occurrence, rsvp: { userId, answer, guestCount } }) {
  const enqueueWrite = useEnqueueWrite();
  const setGuestCount = (count) =>
    enqueueWrite(occurrence, { type: 'rsvp', userId, answer, guestCount: count });

  return (
    <View className="flex-row items-center gap-3 pl-1.5">
      <View className="flex-1">
        <Text variant="headline">Guests</Text>
        <GoingCount occurrence={occurrence} />
      </View>
      <Stepper
        value={guestCount}
        min={0}
        max={MAX_GUEST_COUNT}
        decreaseLabel="Remove a guest"
        increaseLabel="Add a guest"
        onChange={setGuestCount}
      />
    </View>
  );
}

function ClosedNotice({ message }) {
  return (
    <Text weight="semibold" color="text-muted" className="text-center">
      {message}
    </Text>
  );
}

export function RsvpPanel({ occurrence }) {
  const { isGuest, userId } = useAccount();
  const { isCompact } = useLayout();
  const now = useNow();
  const rsvp = findRsvp(useOccurrenceWithQueue(occurrence), userId);

  if (occurrence.status === 'cancelled') return <ClosedNotice message="RSVPs are closed" />;
  if (hasEnded(occurrence, now)) return <ClosedNotice message="This event has ended" />;

  return (
    <>
      {isGuest ? (
        <Button label="Sign in to RSVP" onPress={openSignIn} />
      ) : (
        <RsvpButtons
          occurrence={occurrence}
          userId={userId}
          size={isCompact ? 'medium' : 'large'}
          buttonClassName={isCompact ? 'grow' : 'flex-1'}
        />
      )}
      {rsvp && rsvp.answer !== 'no' ? (
        <GuestCountRow occurrence={occurrence} rsvp={rsvp} />
      ) : (
        <GoingCount occurrence={occurrence} className="text-center" />
      )}
    </>
  );
}
