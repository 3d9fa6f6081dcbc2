import { useAdapters } from '../../../adapters/context';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { useFeedback } from '../../../components/ui/useFeedback';

// Mail and cloud apps on Android often give an .ics file a generic media type.
const ANY_FILE_TYPE = ['*/*'];

export function CalendarFileField({ value, error, onChange }) {
  const { filePicker } = useAdapters();
  const { reportFailure } = useFeedback();

  async function chooseFile() {
    const pickedFile = await filePicker
      .pickFile(ANY_FILE_TYPE)
      .catch(() =>
        reportFailure('That file couldn’t be opened. Save it to this device and try again.'),
      );
    if (pickedFile) onChange(pickedFile);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={value?.name ?? 'Choose a file'}
          subtitle={value ? 'Tap to choose another file' : 'An .ics file of up to 5 MB'}
          leading={
            <IconCircle
              icon={value ? 'document-text-outline' : 'folder-open-outline'}
              tone={value ? 'muted' : 'accent'}
            />
          }
          onPress={chooseFile}
        />
      </RowGroup>
      <FieldError message={error} />
    </>
  );
}
