import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Sheet } from '../../../components/ui/Sheet';
import { useCalendarSubmission } from '../../calendars/feedback';
import { useBlockedUsers, useUnblockUser } from '../api';

function BlockedUserList({ calendarId, users }) {
  const unblockUser = useUnblockUser(calendarId);
  const submission = useCalendarSubmission(unblockUser);
  const isOffline = useIsOffline();

  const renderButton = ({ userId, displayName }) => (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${displayName}`}
      size="small"
      tone="muted"
      isDisabled={isOffline}
      isLoading={unblockUser.isPending && unblockUser.variables === userId}
      onPress={() => submission.submit(userId, `${displayName} can ask to join again`)}
    />
  );

  return (
    <>
      <OfflineChangesBar />
      <FieldError message={submission.errorMessage} />
      <RowGroup>
        {users.map((user) => (
          <ListRow
            key={user.userId}
            title={user.displayName}
            leading={<Avatar name={user.displayName} />}
            trailing={renderButton(user)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function BlockedUsersSheet({ calendarId, users }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={`${users.length} blocked`}
        icon="ban-outline"
        size="small"
        tone="surface"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Blocked"
        subtitle="These people can’t ask to join, use an invite, or see the calendar through a child."
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <BlockedUserList calendarId={calendarId} users={users} />
      </Sheet>
    </>
  );
}

/** Shows only while someone is blocked. */
export function BlockedUsersButton({ calendarId }) {
  const { data: users = [] } = useBlockedUsers(calendarId);
  return users.length > 0 && <BlockedUsersSheet calendarId={calendarId} users={users} />;
}
