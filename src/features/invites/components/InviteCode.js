import { Text } from '../../../components/ui/Text';
import { formatInviteCode } from '../inviteCodes';

/** For a hero card. A screen reader spells the code out. */
export function InviteCode({ code, variant }) {
  return (
    <Text
      variant={variant}
      color="on-hero"
      className={variant === 'display' ? 'text-center' : 'text-left'}
      style={{ letterSpacing: 2 }}
      accessibilityHint={[...code].join(' ')}
    >
      {formatInviteCode(code)}
    </Text>
  );
}
