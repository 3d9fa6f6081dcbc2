import { useState } from 'react';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { SearchField } from '../../../components/ui/SearchField';
import { Text } from '../../../components/ui/Text';
import { formatList } from '../../../lib/text';
import { useMembers } from '../../members/api';
import { filterMembersByName } from '../../members/search';

const PAGE_SIZE = 40;

export function describeCurrentOffices({ officeTitles }) {
  return officeTitles.length > 0 ? `Now ${formatList(officeTitles)}` : undefined;
}

/**
 * The content of a sheet that picks one member. With `emptyLabel` it also offers no one, for which
 * it calls `onSelect(null)`.
 */
export function MemberPicker({
  calendarId,
  selectedMember,
  emptyLabel,
  describeMember = describeCurrentOffices,
  onSelect,
}) {
  const query = useMembers(calendarId);
  const [search, setSearch] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (!query.data) return <QueryFallback query={query} />;

  const members = filterMembersByName(query.data, search);
  return (
    <>
      <SearchField
        label="Search members"
        placeholder="Search members"
        value={search}
        onChangeText={setSearch}
      />
      <RowGroup role="radiogroup">
        {Boolean(emptyLabel) && search === '' && (
          <ChoiceRow
            icon="remove"
            title={emptyLabel}
            isSelected={!selectedMember}
            onPress={() => onSelect(null)}
          />
        )}
        {members.slice(0, rowCount).map((member) => (
          <ChoiceRow
            key={member.userId}
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={describeMember(member)}
            isSelected={member.userId === selectedMember?.userId}
            onPress={() => onSelect(member)}
          />
        ))}
        {members.length === 0 && <ListRow icon="search-outline" title="No members found" />}
      </RowGroup>
      {members.length > rowCount && (
        <Button
          label="Show more members"
          tone="surface"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      <Text variant="caption" color="text-muted" className="px-1">
        Someone missing? They need to join first.
      </Text>
    </>
  );
}
