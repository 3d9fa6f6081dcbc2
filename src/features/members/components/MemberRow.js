import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { joinDetails } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';

function getAvatarTone({ isAdvisor, officeTitles }) {
  if (isAdvisor) return 'inverse';
  return officeTitles.length > 0 ? 'accentContainer' : 'muted';
}

export function MemberRow({ member, onPress }) {
  const { isCompact } = useLayout();
  const roleNames = member.roles.filter((role) => !role.isDefault).map((role) => role.name);
  return (
    <ListRow
      title={member.displayName}
      subtitle={joinDetails(...new Set([...member.officeTitles, ...roleNames]))}
      leading={!isCompact && <Avatar name={member.displayName} tone={getAvatarTone(member)} />}
      onPress={onPress}
    />
  );
}
