import { useState } from 'react';
import { useAccount } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { findPersonMembership, useFamily } from '../../currentUser/family';
import { JoinSheet } from './JoinSheet';

function getLabel(candidates, family) {
  if (candidates.length === family.length) return 'Request to join';
  const hasDependent = candidates.some((person) => person.isDependent);
  return hasDependent ? 'Add a family member' : 'Request to join yourself';
}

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

  const label = getLabel(candidates, family);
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
