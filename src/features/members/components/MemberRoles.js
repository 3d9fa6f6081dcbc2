import { View } from 'react-native';
import { useAccount, useIsOffline } from '../../../api/SessionProvider';
import { RowGroup } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { FieldError } from '../../../components/ui/FieldError';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { useCalendarSubmission } from '../../calendars/feedback';
import { useRoles } from '../../roles/api';
import { describePermissions } from '../../roles/permissions';
import { useSetMemberRole } from '../api';

function createAdvisorConfirmation({ displayName }, { isAssigned, isSelf }) {
  if (isAssigned) {
    return {
      title: `Make ${displayName} an advisor?`,
      message: 'Advisors see everyone’s email and phone, and can change anything in this chapter.',
      confirmLabel: 'Make advisor',
    };
  }
  return {
    title: isSelf ? 'Step down as an advisor?' : `End ${displayName}’s time as an advisor?`,
    message: 'Access to the chapter’s settings and contact details ends right away.',
    confirmLabel: isSelf ? 'Step down' : 'Remove advisor role',
    isDestructive: true,
  };
}

function describeRole(role, member) {
  return member.officeRoleIds.includes(role.id)
    ? 'Comes with their office this term'
    : describePermissions(role.permissions);
}

function RoleSwitch({ calendarId, member, role }) {
  const setMemberRole = useSetMemberRole(calendarId);
  const submission = useCalendarSubmission(setMemberRole);
  const isSelf = useAccount().userId === member.userId;
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const isUnderage = role.preset === 'advisor' && !member.isAdult;
  const isOn = setMemberRole.isPending
    ? setMemberRole.variables.isAssigned
    : member.roles.some(({ id }) => id === role.id);

  async function changeRole(isAssigned) {
    if (submission.isPending) return;
    if (role.preset === 'advisor') {
      const confirmation = createAdvisorConfirmation(member, { isAssigned, isSelf });
      if (!(await requestConfirmation(confirmation))) return;
    }
    await submission.submit({ userId: member.userId, roleId: role.id, isAssigned });
  }

  return (
    <>
      <SwitchRow
        title={role.name}
        subtitle={isUnderage ? 'Adults only' : describeRole(role, member)}
        isOn={isOn}
        isDisabled={isOffline || isUnderage}
        onChange={changeRole}
      />
      {submission.errorMessage && (
        <View className="px-3 pb-3">
          <FieldError message={submission.errorMessage} />
        </View>
      )}
    </>
  );
}

export function MemberRoles({ calendarId, member }) {
  const query = useRoles(calendarId);
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <Section title="Roles">
      <RowGroup>
        {query.data.map((role) => (
          <RoleSwitch key={role.id} calendarId={calendarId} member={member} role={role} />
        ))}
      </RowGroup>
      {member.officeTitles.length > 0 && (
        <Text variant="caption" color="text-muted" className="px-1">
          A role switched on here stays after their term ends.
        </Text>
      )}
    </Section>
  );
}
