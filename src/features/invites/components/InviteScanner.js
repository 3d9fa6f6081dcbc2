import { useRef } from 'react';
import { isTransientError } from '../../../api/errors';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { getCalendarErrorMessage } from '../../calendars/feedback';
import { useOpenInvite } from '../useOpenInvite';
import { Viewfinder } from './Viewfinder';

export function InviteScanner() {
  const { lookup, openInvite } = useOpenInvite();
  const lastTextRef = useRef(null);

  // The camera reports the same code many times a second.
  function handleScan(text) {
    if (text === lastTextRef.current || lookup.isPending || lookup.isSuccess) return;
    lastTextRef.current = text;
    openInvite(text);
  }

  return (
    <>
      <Viewfinder isBusy={lookup.isPending} onScan={handleScan} />
      <FieldError message={getCalendarErrorMessage(lookup.error)} />
      {lookup.isError && isTransientError(lookup.error) && (
        <Button
          label="Retry"
          icon="refresh"
          tone="surface"
          onPress={() => openInvite(lookup.variables)}
        />
      )}
    </>
  );
}
