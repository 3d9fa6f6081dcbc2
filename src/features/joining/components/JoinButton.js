import { useState } from 'react';
import { useAccount } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { findPersonMembership, useFamily } from '../../currentUser/family';
import { JoinSheet } from './JoinSheet';

/**
 * Opens the join sheet, or sign-in for a guest. It is hidden once the whole family has asked.
 * Other props go to Button.
 */
export function JoinButton({ calendar, ...buttonProps }) {
  const { isGuest } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const family = useFamily();
  const candidates = family.filter((person) => !findPersonMembership(person, calendar.id));
  if (family.length > 0 && candidates.length === 0) return null;

  const isAddingDependent =
    candidates.length < family.length && candidates.some((person) => person.isDependent);
  const label = isAddingDependent ? 'Add a family member' : 'Request to join';
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label} ${calendar.name}`}
        onPress={isGuest ? openSignIn : () => setIsOpen(true)}
        {...buttonProps}
      />
      <JoinSheet
        calendar={calendar}
        candidates={candidates}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
