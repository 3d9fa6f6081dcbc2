import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useUpdateOffice } from '../api';
import { useOfficeSubmission } from '../useOfficeSubmission';
import { OfficeRoleRow } from './OfficeRoleRow';
import { OfficeTitleForm } from './OfficeTitleForm';

function RenameForm({ path, ...props }) {
  const mutation = useUpdateOffice(path);
  return <OfficeTitleForm mutation={mutation} successMessage="Office renamed" {...props} />;
}

export function OfficeSettings({ calendarId, office }) {
  const path = { calendarId, officeId: office.id };
  const isOffline = useIsOffline();
  const [isRenaming, setIsRenaming] = useState(false);
  const mutation = useUpdateOffice(path);
  const submission = useOfficeSubmission(mutation, { hasErrorToast: true });
  const closeSheet = () => setIsRenaming(false);

  return (
    <Section title="Settings">
      <RowGroup>
        <ListRow
          title="Title"
          value={office.title}
          isDisabled={isOffline}
          onPress={() => setIsRenaming(true)}
        />
        <OfficeRoleRow
          calendarId={calendarId}
          office={office}
          title="Role"
          subtitle="What its holder can do"
        />
        <SwitchRow
          title="Continuing office"
          subtitle="A hand-over leaves its holder in place"
          isOn={mutation.isPending ? mutation.variables.isContinuing : office.isContinuing}
          isDisabled={isOffline}
          onChange={(isContinuing) => submission.submit({ isContinuing })}
        />
      </RowGroup>
      <Sheet title="Rename office" isOpen={isRenaming} onClose={closeSheet}>
        <RenameForm path={path} title={office.title} onSaved={closeSheet} />
      </Sheet>
    </Section>
  );
}
