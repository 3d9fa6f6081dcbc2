import { router } from 'expo-router';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { ConfirmedSubmitButton } from '../../components/ui/ConfirmedSubmitButton';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Sheet } from '../../components/ui/Sheet';
import { TopBar } from '../../components/ui/TopBar';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { navigateBack } from '../../lib/navigation';
import { useRemoveOffice } from './api';
import { OfficeLoader } from './components/OfficeLoader';
import { OfficeSettings } from './components/OfficeSettings';
import { OfficeTerms } from './components/OfficeTerms';
import { TermForm } from './components/TermForm';
import { useOfficeSubmission } from './useOfficeSubmission';

function RemoveOfficeButton({ calendarId, office }) {
  const submission = useOfficeSubmission(useRemoveOffice({ calendarId, officeId: office.id }));

  return (
    <ConfirmedSubmitButton
      label="Remove office"
      icon="trash-outline"
      tone="danger"
      className="mt-3"
      submission={submission}
      confirmation={{
        title: `Remove ${office.title}?`,
        message:
          'Its holder loses its permissions, and its past and future terms are deleted. You can’t undo this.',
        confirmLabel: 'Remove',
      }}
      successMessage="Office removed"
      onSuccess={navigateBack}
    />
  );
}

function OfficeDetail({ calendarId, office }) {
  const isOffline = useIsOffline();
  const termSheet = useItemSheet();
  const openInstallation =
    office.installations.find(({ id }) => id === termSheet.item?.id) ?? termSheet.item;

  const footer = (
    <Button
      label="Install a member"
      isDisabled={isOffline}
      onPress={() => router.push(`/calendars/${calendarId}/manage/offices/${office.id}/install`)}
    />
  );
  return (
    <Screen topBar={<TopBar />} footer={footer}>
      <ScreenHeader overline="Office" title={office.title} />
      <OfflineChangesBar />
      <OfficeTerms office={office} status="current" onOpen={termSheet.open} />
      <OfficeTerms office={office} status="future" onOpen={termSheet.open} />
      <OfficeSettings calendarId={calendarId} office={office} />
      <OfficeTerms office={office} status="past" onOpen={termSheet.open} />
      <RemoveOfficeButton calendarId={calendarId} office={office} />
      <Sheet
        title={openInstallation?.displayName}
        subtitle={office.title}
        isOpen={termSheet.isOpen}
        onClose={termSheet.close}
      >
        <TermForm
          key={openInstallation?.id}
          calendarId={calendarId}
          installation={openInstallation}
          onDone={termSheet.close}
        />
      </Sheet>
    </Screen>
  );
}

export function OfficeScreen() {
  return <OfficeLoader screen={OfficeDetail} />;
}
