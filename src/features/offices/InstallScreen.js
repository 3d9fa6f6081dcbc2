import { useState } from 'react';
import { Avatar } from '../../components/ui/Avatar';
import { RowGroup } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { TopBar } from '../../components/ui/TopBar';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { navigateBack } from '../../lib/navigation';
import { useInstallMember } from './api';
import { MemberPicker } from './components/MemberPicker';
import { OfficeLoader } from './components/OfficeLoader';
import { OfficeRoleRow } from './components/OfficeRoleRow';
import { TermFields } from './components/TermFields';
import {
  findOutgoingInstallation,
  formatTermDate,
  getNextOfficeTerm,
  getOutgoingTermEnd,
  isValidTerm,
} from './terms';
import { useOfficeSubmission } from './useOfficeSubmission';

function OutgoingRow({ outgoing, termStart }) {
  const termEnd = getOutgoingTermEnd(outgoing, termStart);
  const isShortened = termEnd < outgoing.termEnd;
  const comparison = isShortened ? `instead of ${formatTermDate(outgoing.termEnd)}` : 'as planned';
  return (
    <ListRow
      leading={<IconCircle icon="exit-outline" tone={isShortened ? 'danger' : 'muted'} />}
      title={`${outgoing.displayName}’s term ends${isShortened ? ' early' : ''}`}
      subtitle={`On ${formatTermDate(termEnd)}, ${comparison}.`}
    />
  );
}

function InstallEffects({ calendarId, office, termStart }) {
  const outgoing = findOutgoingInstallation(office, termStart);
  return (
    <Section title="What happens">
      <RowGroup>
        {outgoing && <OutgoingRow outgoing={outgoing} termStart={termStart} />}
        <OfficeRoleRow
          calendarId={calendarId}
          office={office}
          icon="key-outline"
          title={office.roleName ? `${office.roleName} permissions` : 'No extra permissions'}
          subtitle={
            office.roleName ? 'They start and end with the term.' : 'Choose a role to add some.'
          }
          value={null}
        />
      </RowGroup>
    </Section>
  );
}

function InstallForm({ calendarId, roster, office }) {
  const [member, setMember] = useState(null);
  const [term, setTerm] = useState(() => getNextOfficeTerm(roster, office));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const disableGuard = useUnsavedChangesGuard(member !== null);
  const submission = useOfficeSubmission(useInstallMember({ calendarId, officeId: office.id }));

  function selectMember(selectedMember) {
    setMember(selectedMember);
    setIsPickerOpen(false);
  }

  async function installMember() {
    const body = { ...term, userId: member.userId };
    if (!(await submission.submit(body, `${member.displayName} installed`))) return;
    disableGuard();
    navigateBack();
  }

  const footer = (
    <SubmitButton
      label="Install"
      submission={submission}
      isDisabled={!member || !isValidTerm(term)}
      onPress={installMember}
    />
  );
  return (
    <Screen topBar={<TopBar hasCloseIcon />} footer={footer}>
      <ScreenHeader overline="Offices" title="Install" subtitle={office.title} />
      <OfflineChangesBar />
      <RowGroup>
        <ListRow
          leading={
            member ? (
              <Avatar name={member.displayName} tone="accentContainer" />
            ) : (
              <IconCircle icon="person-add-outline" tone="accent" />
            )
          }
          title={member?.displayName ?? 'Choose a member'}
          value={member && 'Change'}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <TermFields term={term} isNewTerm onChange={setTerm} />
      <InstallEffects calendarId={calendarId} office={office} termStart={term.termStart} />
      <Sheet title={office.title} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <MemberPicker calendarId={calendarId} selectedMember={member} onSelect={selectMember} />
      </Sheet>
    </Screen>
  );
}

export function InstallScreen() {
  return <OfficeLoader screen={InstallForm} />;
}
