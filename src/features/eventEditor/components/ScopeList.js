import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { formatDateWithYear } from '../../../lib/dates';

/** The parts of a series that an action on `occurrence` can apply to. */
export function ScopeList({ occurrence, scopes = ['this', 'following', 'all'], onSelect }) {
  const date = formatDateWithYear(occurrence.startDate, 'EEEE, MMMM d');
  const rowProps = {
    this: { icon: 'today-outline', title: 'This date', subtitle: date },
    following: {
      icon: 'play-forward-outline',
      title: 'This and following',
      subtitle: `From ${date}`,
    },
    all: { icon: 'repeat', title: 'All dates', subtitle: 'Earlier and later ones too' },
  };

  return (
    <RowGroup>
      {scopes.map((scope) => (
        <ListRow key={scope} {...rowProps[scope]} onPress={() => onSelect(scope)} />
      ))}
    </RowGroup>
  );
}
