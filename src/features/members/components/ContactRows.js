import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useOpenUrl } from '../../../components/ui/useOpenUrl';
import { formatPhoneNumber } from '../../../lib/phone';

function ContactRow({ icon, text, url }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      label={text}
      className="min-h-[48px] flex-row items-center gap-3 px-4 py-2"
      onPress={() => openUrl(url)}
    >
      <Icon name={icon} size={18} color="text-muted" />
      <Text className="min-w-0 flex-1">{text}</Text>
    </Touchable>
  );
}

function ContactGroup({ contact: { email, phone }, title }) {
  if (!email && !phone) return null;
  return (
    <View>
      {title && (
        <Text variant="caption" weight="bold" color="text-muted" className="px-4 pt-3">
          {title}
        </Text>
      )}
      {email && <ContactRow icon="mail-outline" text={email} url={`mailto:${email}`} />}
      {phone && (
        <ContactRow icon="call-outline" text={formatPhoneNumber(phone)} url={`tel:${phone}`} />
      )}
    </View>
  );
}

/** How to reach a member or requester, or their guardians, where the caller may see that. */
export function ContactRows({ person }) {
  return (
    <RowGroup>
      {person.guardians.length === 0 && <ContactGroup contact={person} />}
      {person.guardians.map((guardian) => (
        <ContactGroup
          key={guardian.userId}
          contact={guardian}
          title={`Guardian: ${guardian.displayName}`}
        />
      ))}
    </RowGroup>
  );
}
