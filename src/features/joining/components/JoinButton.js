import { useState } from 'react';
import { useAccount } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { openSignIn } from '../../currentUser/components/SignInPrompt';
import { JoinSheet } from './JoinSheet';

/** Opens the join sheet, or sign-in for a guest. Other props go to Button. */
export function JoinButton({ calendar, ...buttonProps }) {
  const { isGuest } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Request to join"
        accessibilityLabel={`Request to join ${calendar.name}`}
        onPress={isGuest ? openSignIn : () => setIsOpen(true)}
        {...buttonProps}
      />
      <JoinSheet calendar={calendar} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
