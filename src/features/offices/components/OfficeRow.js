import { Avatar } from '../../../components/ui/Avatar';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { formatDateWithYear } from '../../../lib/dates';
import { findInstallation } from '../terms';

const formatShortDate = (date) => formatDateWithYear(date, 'MMM d');

export function OfficeRow({ office, onPress }) {
  const current = findInstallation(office, 'current');
  const next = findInstallation(office, 'future');
  const lines = [
    current ? `${current.displayName} · to ${formatShortDate(current.termEnd)}` : 'Vacant',
    next && `Next: ${next.displayName} · from ${formatShortDate(next.termStart)}`,
  ];

  return (
    <ListRow
      leading={
        current ? (
          <Avatar name={current.displayName} tone="accentContainer" />
        ) : (
          <IconCircle icon="ribbon-outline" />
        )
      }
      title={office.title}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
