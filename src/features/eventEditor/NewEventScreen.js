import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../../adapters/context';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { getToday } from '../../lib/useNow';
import { useOccurrence } from '../occurrences/api';
import { EditorGate } from './components/EditorGate';
import { EventEditor } from './components/EventEditor';
import { UnfinishedDraftBanner } from './components/UnfinishedDraftBanner';
import { createBlankFields, extractFields } from './eventFields';
import { createNewEventHref } from './links';

function CopyEditor({ occurrenceId, ...editorProps }) {
  const { query, occurrence } = useOccurrence(occurrenceId);
  if (!occurrence) return <QueryFallbackScreen query={query} />;

  return (
    <EventEditor
      {...editorProps}
      newEventTitle="Duplicate event"
      initialState={{ baseFields: extractFields(occurrence) }}
    />
  );
}

export function NewEventScreen() {
  const [newDraftKey] = useState(useAdapters().device.createUuid);
  const { calendarId, copyOf, draftKey = newDraftKey } = useLocalSearchParams();
  const href = createNewEventHref(calendarId, { draftKey });

  function renderEditor(calendar) {
    const editorProps = { calendar, draftKey, href };
    if (copyOf) return <CopyEditor occurrenceId={copyOf} {...editorProps} />;
    return (
      <EventEditor
        key={draftKey}
        {...editorProps}
        initialState={{ baseFields: createBlankFields(calendar, getToday()) }}
        notice={draftKey === newDraftKey && <UnfinishedDraftBanner currentKey={draftKey} />}
      />
    );
  }

  return <EditorGate calendarId={calendarId}>{renderEditor}</EditorGate>;
}
