import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../api/SessionProvider';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { useEvent } from './api';
import { EditorGate } from './components/EditorGate';
import { EventEditor } from './components/EventEditor';
import { findDraft } from './drafts';
import { createEditHref } from './links';

export function EditEventScreen() {
  const { eventId, scope = 'all', occurrenceId } = useLocalSearchParams();
  const target = { eventId, scope, occurrenceId };
  const query = useEvent(target);
  const href = createEditHref(target);
  const account = useAccount();
  // A draft opens without its event, which may be unreachable or deleted.
  const [draft] = useState(() => findDraft(account, href));

  const calendarId = (draft ?? query.data)?.calendarId;
  if (!calendarId) return <QueryFallbackScreen query={query} />;

  return (
    <EditorGate calendarId={calendarId}>
      {(calendar) => (
        <EventEditor
          calendar={calendar}
          draftKey={href}
          href={href}
          publishedEvent={query.data}
          initialState={{ baseEvent: query.data, scope, occurrenceId }}
        />
      )}
    </EditorGate>
  );
}
