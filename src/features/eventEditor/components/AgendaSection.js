import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { groupBy } from '../../../lib/collections';
import { formatDateWithYear } from '../../../lib/dates';
import { joinDetails, joinPhrases } from '../../../lib/text';
import { formatTimeSummary } from '../../occurrences/schedule';
import { getVenueName } from '../../occurrences/venues';
import { EditorStoreContext, useEditorActions, useEditorState } from '../editorStore';
import { createAgendaSession, removeAgendaSession, upsertAgendaSession } from '../eventFields';
import {
  AGENDA_LIMIT_MESSAGE,
  findFirstError,
  MAX_AGENDA_SESSION_COUNT,
  validateAgendaSession,
} from '../validation';
import { AgendaSessionForm } from './AgendaSessionForm';

function AgendaSessionRow({ session, onPress }) {
  const title = session.title.trim() || 'Untitled session';
  const subtitle = joinDetails(formatTimeSummary(session), getVenueName(session.venue));
  const isInvalid = Boolean(findFirstError(validateAgendaSession(session)));
  return (
    <ListRow
      label={joinPhrases([title, subtitle, isInvalid && 'Fix'])}
      title={title}
      subtitle={subtitle}
      trailing={isInvalid ? <Badge label="Fix" icon="alert-circle" tone="danger" /> : undefined}
      onPress={onPress}
    />
  );
}

function AgendaDay({ date, sessions, onOpen }) {
  return (
    <View className="gap-1.5">
      <Text role="heading" aria-level={3} variant="caption" weight="semibold" className="px-1">
        {formatDateWithYear(date, 'EEEE, MMMM d')}
      </Text>
      <RowGroup>
        {sessions.map((session) => (
          <AgendaSessionRow key={session.id} session={session} onPress={() => onOpen(session)} />
        ))}
      </RowGroup>
    </View>
  );
}

function AddAgendaSessionRow({ sessionCount, onPress }) {
  const isFull = sessionCount >= MAX_AGENDA_SESSION_COUNT;
  const hint = sessionCount === 0 ? 'For an event with several parts' : undefined;
  return (
    <RowGroup>
      <ListRow
        icon="add"
        title="Add a session"
        subtitle={isFull ? AGENDA_LIMIT_MESSAGE : hint}
        isDisabled={isFull}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** The sessions of an itinerary. A series has no such section, as an itinerary does not repeat. */
export function AgendaSection() {
  const store = useContext(EditorStoreContext);
  const { device } = useAdapters();
  const { calendarId, sessions, isSeries, error } = useEditorState((state) => ({
    calendarId: state.calendarId,
    sessions: state.fields.agendaSessions,
    isSeries: state.fields.rrule !== null,
    error: state.errors.agendaSessions,
  }));
  const { changeFields, typeText } = useEditorActions();
  const [sheet, setSheet] = useState({ isOpen: false });
  if (isSeries && sessions.length === 0) return null;

  const openSheet = (title, session) => setSheet({ isOpen: true, title, session });
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function addSession() {
    openSheet('New session', createAgendaSession(store.getState().fields, device.createUuid()));
  }

  function changeSession(session, inputKey) {
    typeText(
      { agendaSessions: upsertAgendaSession(sessions, session) },
      'agendaSessions',
      inputKey,
    );
  }

  function removeOpenSession() {
    changeFields(
      { agendaSessions: removeAgendaSession(sessions, sheet.session.id) },
      'agendaSessions',
    );
    closeSheet();
  }

  return (
    <Section title="Itinerary">
      {[...groupBy(sessions, (session) => session.startDate)].map(([date, daySessions]) => (
        <AgendaDay
          key={date}
          date={date}
          sessions={daySessions}
          onOpen={(session) => openSheet('Edit session', session)}
        />
      ))}
      <FieldError message={error} />
      <AddAgendaSessionRow sessionCount={sessions.length} onPress={addSession} />
      <Sheet title={sheet.title} isOpen={sheet.isOpen} onClose={closeSheet}>
        <AgendaSessionForm
          key={sheet.session?.id}
          calendarId={calendarId}
          initialSession={sheet.session}
          onChange={changeSession}
          onRemove={removeOpenSession}
          onDone={closeSheet}
        />
      </Sheet>
    </Section>
  );
}
