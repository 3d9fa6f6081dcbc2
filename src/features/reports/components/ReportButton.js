import { useState } from 'react';
import { useAccount } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { ReportForm } from './ReportForm';

/** Pass `occurrenceId` to report an event, or `calendarId` to report a calendar. */
export function ReportButton(target) {
  const { isGuest } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const label = `Report this ${target.occurrenceId ? 'event' : 'calendar'}`;
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Button
        label={label}
        icon="flag-outline"
        size="small"
        tone="plain"
        className="self-center"
        onPress={isGuest ? openSignIn : () => setIsOpen(true)}
      />
      <Sheet
        title={label}
        subtitle="Only Trestle’s admins see who sent a report."
        isOpen={isOpen}
        onClose={closeSheet}
      >
        <ReportForm target={target} onSent={closeSheet} />
      </Sheet>
    </>
  );
}
