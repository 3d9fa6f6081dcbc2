import { View } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/Card';
import { QrCode } from '../../../components/ui/QrCode';
import { Text } from '../../../components/ui/Text';
import { useFeedback } from '../../../components/ui/useFeedback';
import { formatInstant } from '../../../lib/dates';
import { useLayout } from '../../../theme/useLayout';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useRevokeInvite } from '../api';
import { formatInviteCode } from '../inviteCodes';
import { INVITE_KINDS } from '../inviteKinds';
import { InviteCode } from './InviteCode';
import { ShareInviteButton } from './ShareInviteButton';

const SECONDARY_BUTTON_PROPS = { size: 'medium', tone: 'hero', className: 'grow' };

export function InviteCard({ calendarId, invite }) {
  const { sharing } = useAdapters();
  const { hasRail } = useLayout();
  const revokeInvite = useRevokeInvite(calendarId, invite.id);
  const { reportSuccess, reportFailure } = useFeedback();
  const { label, effect, icon, tone } = INVITE_KINDS[invite.kind];

  const copyLink = () =>
    sharing.copyText(invite.url).then(
      () => reportSuccess('Link copied'),
      () => reportFailure('The link wasn’t copied. Try again.'),
    );

  return (
    <HeroCard>
      <View className="items-center gap-3">
        <Badge label={label} icon={icon} tone={tone} />
        <QrCode text={invite.url} size={hasRail ? 360 : 228} label={`${label} QR code`} />
        <View className="items-center">
          <InviteCode code={invite.code} variant="display" />
          <Text variant="caption" color="on-hero-muted" className="text-center">
            {`${effect}\nExpires ${formatInstant(invite.expiresAt)}`}
          </Text>
        </View>
      </View>
      <ShareInviteButton calendarId={calendarId} invite={invite} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...SECONDARY_BUTTON_PROPS}
          label="Copy link"
          icon="link-outline"
          onPress={copyLink}
        />
        <ConfirmedActionButton
          {...SECONDARY_BUTTON_PROPS}
          label="Revoke"
          accessibilityLabel={`Revoke ${formatInviteCode(invite.code)}`}
          icon="close-circle-outline"
          confirmation={{
            title: 'Revoke this invite?',
            message:
              'Its link, code and QR code stop working, on printed flyers too. People who already joined stay.',
            confirmLabel: 'Revoke invite',
          }}
          mutation={revokeInvite}
          successMessage="Invite revoked"
        />
      </View>
    </HeroCard>
  );
}
