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

export function MemberRoles({ calendarId, member }) {
  const query = useRoles(calendarId);
  const setMemberRole = useSetMemberRole(calendarId);
  const isSelf = useAccount().userId === member.userId;
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const submission = useCalendarSubmission(setMemberRole);
  if (!query.data) return <QueryFallback query={query} />;

  function hasRole(roleId) {
    const { isPending, variables } = setMemberRole;
    if (isPending && variables.roleId === roleId) return variables.isAssigned;
    return member.roles.some(({ id }) => id === roleId);
  }

  async function changeRole(role, isAssigned) {
    if (submission.isPending) return;
    if (role.preset === 'advisor') {
      const confirmation = createAdvisorConfirmation(member, { isAssigned, isSelf });
      if (!(await requestConfirmation(confirmation))) return;
    }
    await submission.submit({ userId: member.userId, roleId: role.id, isAssigned });
  }

  return (
    <Section title="Roles">
      <FieldError message={submission.errorMessage} />
      <RowGroup>
        {query.data.map((role) => {
          const isUnderage = role.preset === 'advisor' && !member.isAdult;
          return (
            <SwitchRow
              key={role.id}
              title={role.name}
              subtitle={isUnderage ? 'Adults only' : describePermissions(role.permissions)}
              isOn={hasRole(role.id)}
              isDisabled={isOffline || isUnderage}
              onChange={(isAssigned) => changeRole(role, isAssigned)}
            />
          );
        })}
      </RowGroup>
      {member.officeTitles.length > 0 && (
        <Text variant="caption" color="text-muted" className="px-1">
          Their office’s role also applies until the term ends.
        </Text>
      )}
    </Section>
  );
}
