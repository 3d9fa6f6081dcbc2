import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { useNow } from '../../../lib/useNow';
import { useFollowedCalendarIds } from '../../follows/api';
import { hasEnded } from '../../occurrences/schedule';
import { useExportSelection } from '../api';
import { getExportRange } from '../selection';
import { useExportActions } from '../useExportActions';
import { CalendarAccessBanner } from './CalendarAccessBanner';
import { SubscriptionForm } from './SubscriptionForm';

const ADD_PROPS = { label: 'Add to calendar', icon: 'calendar-outline', tone: 'surface' };
const ADDED_PROPS = { label: 'In your calendar', icon: 'checkmark', tone: 'accentContainer' };

function isExportable(occurrence, now) {
  const { status, startDate } = occurrence;
  return (
    status === 'scheduled' && !hasEnded(occurrence, now) && startDate <= getExportRange().toDate
  );
}

/** Offers a subscription to the occurrence's calendar when calendar access is denied. */
export function AddToCalendarButton({ occurrence }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isGuest } = useAccount();
  const { isExportingAll, occurrenceIds } = useExportSelection();
  const actions = useExportActions({ onDenied: () => setIsSheetOpen(true) });
  const now = useNow();
  const isFollowed = useFollowedCalendarIds()?.includes(occurrence.calendarId);
  const isExportedWithAll = isExportingAll && isFollowed;
  const isAdded = occurrenceIds.includes(occurrence.id);
  if (!isAdded && !isExportable(occurrence, now)) return null;

  function handlePress() {
    if (isGuest) openSignIn();
    else if (isExportedWithAll) router.push('/phone-calendar');
    else if (isAdded) actions.removeOccurrence(occurrence);
    else actions.addOccurrence(occurrence);
  }

  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Button
        size="small"
        {...(isAdded || isExportedWithAll ? ADDED_PROPS : ADD_PROPS)}
        isLoading={actions.isPending}
        onPress={handlePress}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Subscribe instead"
        subtitle={occurrence.calendarName}
        onClose={closeSheet}
      >
        <CalendarAccessBanner />
        <SubscriptionForm calendarId={occurrence.calendarId} onRevoked={closeSheet} />
      </Sheet>
    </>
  );
}
