import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Sheet } from '../../../components/ui/Sheet';
import { useRoles } from '../../roles/api';
import { describePermissions } from '../../roles/permissions';
import { useUpdateOffice } from '../api';
import { useOfficeSubmission } from '../useOfficeSubmission';

function RoleChoices({ calendarId, roleId, onSelect }) {
  const query = useRoles(calendarId);
  if (!query.data) return <QueryFallback query={query} />;

  const linkableRoles = query.data.filter((role) => role.preset !== 'advisor');
  return (
    <RowGroup role="radiogroup">
      <ChoiceRow
        title="No role"
        subtitle="Only a title"
        isSelected={roleId === null}
        onPress={() => onSelect(null)}
      />
      {linkableRoles.map((role) => (
        <ChoiceRow
          key={role.id}
          title={role.name}
          subtitle={describePermissions(role.permissions)}
          isSelected={role.id === roleId}
          onPress={() => onSelect(role.id)}
        />
      ))}
    </RowGroup>
  );
}

/** A row that shows the role of `office` and changes it. Other props go to ListRow. */
export function OfficeRoleRow({ calendarId, office, ...rowProps }) {
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useUpdateOffice({ calendarId, officeId: office.id });
  const submission = useOfficeSubmission(mutation, { hasErrorToast: true });

  function selectRole(roleId) {
    setIsSheetOpen(false);
    submission.submit({ roleId }, 'Role saved');
  }

  return (
    <>
      <ListRow
        value={submission.isPending ? 'Saving…' : (office.roleName ?? 'No role')}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      <Sheet
        title={`Role for ${office.title}`}
        subtitle="Its permissions last as long as the term."
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <RoleChoices calendarId={calendarId} roleId={office.roleId} onSelect={selectRole} />
      </Sheet>
    </>
  );
}
