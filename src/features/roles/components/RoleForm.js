import { router } from 'expo-router';
import { Banner } from '../../../components/ui/Banner';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { MAX_NAME_LENGTH } from '../../../lib/limits';
import { ManageHeader } from '../../calendars/components/ManageHeader';
import { VersionedFormFooter } from '../../concurrentEdits/components/VersionedFormFooter';
import { useVersionedForm } from '../../concurrentEdits/useVersionedForm';
import { useSaveRole } from '../api';
import { createRoleBody, getRoleValues, ROLE_FIELDS, roleSchema } from '../roleFields';
import { DeleteRoleButton } from './DeleteRoleButton';
import { PermissionFields } from './PermissionFields';

const FIELD_ERRORS = {
  ROLE_NAME_TAKEN: { name: 'name', message: 'Another role already has this name.' },
};

export function RoleForm({ calendarId, role }) {
  const isNew = !role.id;
  const saveRole = useSaveRole(calendarId, role.id);
  const form = useVersionedForm({
    record: role,
    schema: roleSchema,
    fieldErrors: FIELD_ERRORS,
    getValues: getRoleValues,
    saveValues: (values) => saveRole.mutateAsync(createRoleBody(values)),
    closeScreen: () => router.dismissTo(`/calendars/${calendarId}/manage/roles`),
  });

  return (
    <Screen topBar={<TopBar />} footer={<VersionedFormFooter form={form} fields={ROLE_FIELDS} />}>
      <ManageHeader calendarId={calendarId} title={isNew ? 'New role' : 'Edit role'} />
      {role.isDefault && (
        <Banner icon="people-outline" message="Everyone who joins gets this role." />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={ROLE_FIELDS.name.label}
        placeholder="Fundraising chair"
        returnKeyType="done"
        characterLimit={MAX_NAME_LENGTH}
      />
      <PermissionFields form={form} />
      {!isNew && (
        <DeleteRoleButton calendarId={calendarId} role={role} onDeleted={form.closeForm} />
      )}
    </Screen>
  );
}
