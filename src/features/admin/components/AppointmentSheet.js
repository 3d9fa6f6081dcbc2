import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Sheet } from '../../../components/ui/Sheet';
import { useSubmission } from '../../../components/ui/useSubmission';
import { useAppointAdvisor } from '../api';
import { describeGroup, getAdminErrorMessage } from '../messages';
import { AdvisorForm } from './AdvisorForm';

function AppointmentForm({ calendar, onDone }) {
  const submission = useSubmission(useAppointAdvisor(calendar.id), {
    formatError: getAdminErrorMessage,
  });

  async function appointAdvisor(email) {
    if (await submission.submit({ email }, 'Advisor appointed')) onDone();
  }

  return (
    <AdvisorForm
      hint="An adult with an account. They’ll manage the calendar and see its members’ contact details."
      submitLabel="Appoint advisor"
      submission={submission}
      onSubmit={appointAdvisor}
    />
  );
}

/** `sheet` is a `useItemSheet` of a calendar. */
export function AppointmentSheet({ sheet: { item: calendar, isOpen, close } }) {
  if (!calendar) return null;

  return (
    <Sheet title={calendar.name} subtitle={describeGroup(calendar)} isOpen={isOpen} onClose={close}>
      <OfflineChangesBar />
      <AppointmentForm key={calendar.id} calendar={calendar} onDone={close} />
    </Sheet>
  );
}
