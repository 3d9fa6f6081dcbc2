import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { RowGroupItem } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListScreen } from '../../components/ui/ListScreen';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { SearchField } from '../../components/ui/SearchField';
import { SignInPromptScreen } from '../../components/ui/SignInPrompt';
import { TopBar } from '../../components/ui/TopBar';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { getGroupEdges } from '../../lib/collections';
import { filterBySearch } from '../../lib/search';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { useHasPermission, useIsAdvisor } from '../currentUser/api';
import { useMembers } from './api';
import { BlockedUsersButton } from './components/BlockedUsersButton';
import { MemberRow } from './components/MemberRow';
import { MemberSheet } from './components/MemberSheet';

function getSearchText({ displayName, email, officeTitles, roles }) {
  return [displayName, email, ...officeTitles, ...roles.map((role) => role.name)].join(' ');
}

function MembersTopBar({ calendarId }) {
  const isAdvisor = useIsAdvisor(calendarId);
  const canInvite = useHasPermission(calendarId, 'reviewRequests');
  return (
    <TopBar>
      {isAdvisor && <BlockedUsersButton calendarId={calendarId} />}
      {canInvite && (
        <IconButton
          icon="person-add-outline"
          label="Invite people"
          onPress={() => router.push(`/calendars/${calendarId}/manage/invites`)}
        />
      )}
    </TopBar>
  );
}

function MemberList({ calendarId }) {
  const query = useMembers(calendarId);
  const canManageMembers = useHasPermission(calendarId, 'manageMembers');
  const [search, setSearch] = useState('');
  const memberSheet = useItemSheet();
  const selectedMember =
    query.data?.find(({ userId }) => userId === memberSheet.item?.userId) ?? memberSheet.item;
  const members = filterBySearch(query.data ?? [], search, getSearchText);

  const header = (
    <>
      <ManageHeader
        calendarId={calendarId}
        title="Members"
        subtitle={query.data && `${query.data.length} active`}
      />
      <SearchField
        label="Search members"
        placeholder="Name or office"
        value={search}
        onChangeText={setSearch}
      />
    </>
  );

  const emptyState = query.data ? (
    <EmptyState
      isAnnounced
      icon="search"
      title="No members found"
      message="Try just a first or last name."
    >
      <Button label="Show all members" onPress={() => setSearch('')} />
    </EmptyState>
  ) : (
    <QueryFallback query={query} />
  );

  const renderRow = ({ item: member, index }) => (
    <RowGroupItem {...getGroupEdges(members, index)}>
      <MemberRow
        member={member}
        onPress={canManageMembers ? () => memberSheet.open(member) : undefined}
      />
    </RowGroupItem>
  );

  return (
    <>
      <ListScreen
        topBar={<MembersTopBar calendarId={calendarId} />}
        header={header}
        data={members}
        renderItem={renderRow}
        keyExtractor={(member) => member.userId}
        emptyState={emptyState}
        onRefresh={query.refetch}
      />
      {selectedMember && (
        <MemberSheet
          calendarId={calendarId}
          member={selectedMember}
          isOpen={memberSheet.isOpen}
          onClose={memberSheet.close}
        />
      )}
    </>
  );
}

export function MembersScreen() {
  const { calendarId } = useLocalSearchParams();
  if (!useAccount().isGuest) return <MemberList calendarId={calendarId} />;
  return (
    <SignInPromptScreen
      icon="people"
      title="Sign in to see members"
      message="Only a chapter’s members can see who belongs to it."
    />
  );
}
