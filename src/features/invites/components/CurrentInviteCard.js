import { format } from 'date-fns/format';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { QrCode } from '../../../components/ui/QrCode';
import { SkeletonBlock } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useInvites } from '../api';
import { formatInviteCode } from '../inviteCodes';
import { INVITE_KINDS } from '../inviteKinds';
import { InviteCode } from './InviteCode';
import { ShareInviteButton } from './ShareInviteButton';

function InvitePrompt({ onOpen }) {
  return (
    <HeroCard className="items-start">
      <View className="gap-0.5">
        <Text variant="title" color="on-hero">
          Bring your chapter in
        </Text>
        <Text variant="caption" color="on-hero-muted">
          Share a link, or show a QR code at a meeting.
        </Text>
      </View>
      <Button label="Invite people" icon="qr-code-outline" size="small" onPress={onOpen} />
    </HeroCard>
  );
}

/** The newest standard invite, or else the newest meeting invite. `onOpen` leads to all of them. */
export function CurrentInviteCard({ calendarId, onOpen }) {
  const query = useInvites(calendarId);
  if (query.isPending) return <SkeletonBlock className="h-[140px] rounded-hero" />;

  const invite = query.data?.find(({ kind }) => kind === 'standard') ?? query.data?.[0];
  if (!invite) return <InvitePrompt onOpen={onOpen} />;

  const title = invite.kind === 'standard' ? 'Invite code' : INVITE_KINDS[invite.kind].label;
  const caption = `${title} · expires ${format(invite.expiresAt, 'MMM d')}`;
  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center gap-4">
        <Touchable label="Enlarge the QR code" onPress={onOpen}>
          <QrCode text={invite.url} size={104} label="Invite QR code" />
        </Touchable>
        <View className="min-w-[170px] flex-1 gap-2">
          <Touchable
            label={`${caption}, ${formatInviteCode(invite.code)}, all invites`}
            className="min-h-[44px] flex-row items-center"
            onPress={onOpen}
          >
            <View className="flex-1">
              <Text variant="caption" color="on-hero-muted">
                {caption}
              </Text>
              <InviteCode code={invite.code} variant="title" />
            </View>
            <Icon name="chevron-forward" size={18} color="on-hero" />
          </Touchable>
          <ShareInviteButton
            calendarId={calendarId}
            invite={invite}
            size="small"
            className="self-start"
          />
        </View>
      </View>
    </HeroCard>
  );
}
