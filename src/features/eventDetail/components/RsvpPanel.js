import { View } from 'react-native';
import { useAccount } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../lib/useNow';
import { useLayout } from '../../../theme/useLayout';
import { FamilyRsvpBadges } from '../../occurrences/components/FamilyRsvpBadges';
import { FamilyRsvpButton } from '../../occurrences/components/FamilyRsvpButton';
import { GoingCount, GuestCountRow } from '../../occurrences/components/GuestCountRow';
import { RsvpButtons } from '../../occurrences/components/RsvpButtons';
import { hasEnded } from '../../occurrences/schedule';
import { useEligiblePeople } from '../../occurrences/useEligiblePeople';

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
  const hasFamily = useEligiblePeople(occurrence).length > 1;

  if (occurrence.status === 'cancelled') return <ClosedNotice message="RSVPs are closed" />;
  if (hasEnded(occurrence, now)) return <ClosedNotice message="This event has ended" />;
  if (hasFamily) {
    return (
      <>
        <FamilyRsvpButton occurrence={occurrence} answeredTone="muted" />
        <View className="flex-row flex-wrap items-center justify-center gap-x-2.5 gap-y-1">
          <FamilyRsvpBadges occurrence={occurrence} />
          <GoingCount occurrence={occurrence} />
        </View>
      </>
    );
  }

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
      <GuestCountRow occurrence={occurrence} title="Guests" />
    </>
  );
}
