import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../../api/errors';
import { Banner } from '../../../components/ui/Banner';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { FieldError } from '../../../components/ui/FieldError';
import { FormTextField } from '../../../components/ui/FormTextField';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useSheetCloseGuard } from '../../../components/ui/useSheetCloseGuard';
import { useSubmission } from '../../../components/ui/useSubmission';
import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import { createTextSchema } from '../../../lib/textSchema';
import { useSendReport } from '../api';
import { REPORT_CATEGORY_LABELS } from '../categories';

const reportSchema = z.object({
  category: z.string().min(1, 'Choose a reason.'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

function getReportErrorMessage(error) {
  return getErrorMessage(error, {
    REPORT_LIMIT_REACHED: 'You have 20 reports waiting. Try again once an admin has read them.',
  });
}

function CategoryField({ control }) {
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <>
      <RowGroup role="radiogroup" aria-label="Reason">
        {Object.entries(REPORT_CATEGORY_LABELS).map(([category, label]) => (
          <ChoiceRow
            key={category}
            title={label}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {field.value === 'safety' && (
        <Banner icon="call" tone="danger" message="If someone is in danger right now, call 911." />
      )}
    </>
  );
}

export function ReportForm({ target, onSent }) {
  const submission = useSubmission(useSendReport(target), { formatError: getReportErrorMessage });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { category: '', note: '' },
  });
  useSheetCloseGuard(Boolean(formState.dirtyFields.note));
  const submitForm = handleSubmit(async (report) => {
    if (await submission.submit(report, 'Report sent. Thank you.')) onSent();
  });

  return (
    <>
      <OfflineBar message="Offline. Sending a report needs a connection." />
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="note"
        label="Details (optional)"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      <SubmitButton label="Send report" submission={submission} onPress={submitForm} />
    </>
  );
}
