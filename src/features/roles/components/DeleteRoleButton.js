import { formatList } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useDeleteRole } from '../api';
import { listRoleHolders } from '../roleFields';

export function DeleteRoleButton({ calendarId, role, onDeleted }) {
  const deleteRole = useDeleteRole(calendarId, role.id);
  const holders = formatList(listRoleHolders(role));
  return (
    <ConfirmedActionButton
      label="Delete role"
      icon="trash-outline"
      tone="danger"
      confirmation={{
        title: `Delete ${role.name}?`,
        message: holders
          ? `${holders} will lose its permissions right away.`
          : 'Nobody has this role.',
        confirmLabel: 'Delete',
      }}
      mutation={deleteRole}
      successMessage="Role deleted"
      onSuccess={onDeleted}
    />
  );
}
