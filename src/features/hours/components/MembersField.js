import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchField } from '../../../components/ui/SearchField';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { toggleItem } from '../../../lib/collections';
import { formatList } from '../../../lib/text';
import { filterMembersByName } from '../../members/search';

export function MembersField({ control, members }) {
  const [search, setSearch] = useState('');
  const { value: userIds, onChange } = useController({ control, name: 'userIds' }).field;
  const selectedNames = members
    .filter(({ userId }) => userIds.includes(userId))
    .map(({ displayName }) => displayName);
  const matches = filterMembersByName(members, search);

  return (
    <Section title={userIds.length > 0 ? `Who took part · ${userIds.length}` : 'Who took part'}>
      <Text color="text-muted" numberOfLines={1} className="-mt-2 px-1">
        {formatList(selectedNames) || 'No one picked yet'}
      </Text>
      <SearchField
        label="Search members"
        placeholder="Search members"
        value={search}
        onChangeText={setSearch}
      />
      <RowGroup>
        {matches.length === 0 && <ListRow title="No one by that name" titleColor="text-muted" />}
        {matches.map(({ userId, displayName }) => (
          <ChoiceRow
            key={userId}
            role="checkbox"
            title={displayName}
            leading={<Avatar name={displayName} />}
            isSelected={userIds.includes(userId)}
            onPress={() => onChange(toggleItem(userIds, userId))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
