import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useRoles } from '../../roles/api';
import { describePermissions } from '../../roles/permissions';
import { useUpdateOffice } from '../api';
import { useOfficeSubmission } from '../useOfficeSubmission';
import { OfficeTitleForm } from './OfficeTitleForm';

function RoleChoices({ calendarId, roleId, onSelect }) {
  const query = useRoles(calendarId);
  if (!query.data) return <QueryFallback query={query} />;

  const linkableRoles = query.data.filter((role) => role.preset !== 'advisor');
  return (
    <RowGroup role="radiogroup">
      <ChoiceRow
        title="None"
        subtitle="A title only"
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

function RenameForm({ path, ...props }) {
  const mutation = useUpdateOffice(path);
  return <OfficeTitleForm mutation={mutation} successMessage="Office renamed" {...props} />;
}

export function OfficeSettings({ calendarId, office }) {
  const path = { calendarId, officeId: office.id };
  const isOffline = useIsOffline();
  const [openSheetName, setOpenSheetName] = useState(null);
  const mutation = useUpdateOffice(path);
  const update = useOfficeSubmission(mutation, { hasErrorToast: true });
  const pendingChanges = mutation.isPending ? mutation.variables : {};
  const closeSheet = () => setOpenSheetName(null);

  function selectRole(roleId) {
    closeSheet();
    update.submit({ roleId }, 'Role saved');
  }

  return (
    <Section title="Settings">
      <RowGroup>
        <ListRow
          title="Title"
          value={office.title}
          isDisabled={isOffline}
          onPress={() => setOpenSheetName('title')}
        />
        <ListRow
          title="Role"
          subtitle="What its holder can do"
          value={office.roleName ?? 'None'}
          isDisabled={isOffline}
          onPress={() => setOpenSheetName('role')}
        />
        <SwitchRow
          title="Continuing office"
          subtitle="A hand-over leaves its holder in place"
          isOn={pendingChanges.isContinuing ?? office.isContinuing}
          isDisabled={isOffline}
          onChange={(isContinuing) => update.submit({ isContinuing })}
        />
      </RowGroup>
      <Sheet title="Rename office" isOpen={openSheetName === 'title'} onClose={closeSheet}>
        <RenameForm path={path} title={office.title} onSaved={closeSheet} />
      </Sheet>
      <Sheet
        title="Link to a role"
        subtitle="Its permissions last as long as the term."
        isOpen={openSheetName === 'role'}
        onClose={closeSheet}
      >
        <RoleChoices calendarId={calendarId} roleId={office.roleId} onSelect={selectRole} />
      </Sheet>
    </Section>
  );
}
