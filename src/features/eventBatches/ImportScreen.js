import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Columns } from '../../components/ui/Columns';
import { DateTimeField } from '../../components/ui/DateTimeField';
import { addMonthsToDate } from '../../lib/dates';
import { getToday } from '../../lib/useNow';
import { EditorGate } from '../eventEditor/components/EditorGate';
import { fetchImportPreview } from './api';
import { CalendarFileField } from './components/CalendarFileField';
import { ExportHelp } from './components/ExportHelp';
import { SourceScreen } from './components/SourceScreen';
import { MAX_FILE_BYTE_COUNT } from './limits';
import { useFindEvents } from './useFindEvents';

const DEFAULT_RANGE_MONTH_COUNT = 12;
const FILE_SIZE_ERROR = 'That file is larger than 5 MB. Export only the chapter’s calendar.';
const RANGE_ERROR = 'Pick a day on or after the first.';
const SEARCH_OPTIONS = {
  fetchPreview: fetchImportPreview,
  emptyMessage: 'That file has no events between those dates. Try a wider range.',
};

function createDefaultRange() {
  const today = getToday();
  return { fromDate: today, toDate: addMonthsToDate(today, DEFAULT_RANGE_MONTH_COUNT) };
}

function ImportForm({ calendar }) {
  const batch = { calendarId: calendar.id, source: 'import' };
  const [pickedFile, setPickedFile] = useState(null);
  const [range, setRange] = useState(createDefaultRange);
  const search = useFindEvents(batch, SEARCH_OPTIONS);
  const fileError = pickedFile?.size > MAX_FILE_BYTE_COUNT ? FILE_SIZE_ERROR : undefined;
  const rangeError = range.toDate < range.fromDate ? RANGE_ERROR : undefined;

  function changeFile(value) {
    search.clearError();
    setPickedFile(value);
  }

  function changeRange(changes) {
    search.clearError();
    setRange({ ...range, ...changes });
  }

  return (
    <SourceScreen
      calendar={calendar}
      batch={batch}
      subtitle="From another calendar"
      search={search}
      canSubmit={Boolean(pickedFile) && !fileError && !rangeError}
      onSubmit={() => search.findEvents({ file: pickedFile.file, range })}
    >
      <CalendarFileField value={pickedFile} error={fileError} onChange={changeFile} />
      <Columns>
        <DateTimeField
          mode="date"
          label="Events from"
          value={range.fromDate}
          onChange={(fromDate) => changeRange({ fromDate })}
        />
        <DateTimeField
          mode="date"
          label="Through"
          value={range.toDate}
          error={rangeError}
          onChange={(toDate) => changeRange({ toDate })}
        />
      </Columns>
      <ExportHelp />
    </SourceScreen>
  );
}

export function ImportScreen() {
  const { calendarId } = useLocalSearchParams();
  return (
    <EditorGate calendarId={calendarId}>
      {(calendar) => <ImportForm calendar={calendar} />}
    </EditorGate>
  );
}
