import { useState } from 'react';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Section } from '../../../components/ui/Section';
import { TopBar } from '../../../components/ui/TopBar';
import { getToday } from '../../../lib/useNow';
import { useCalendar } from '../../calendars/api';
import { createEditorStore, EditorStoreContext } from '../editorStore';
import { createBlankFields, extractFields } from '../eventFields';
import { PublishBar } from './PublishBar';
import { ScheduleFields } from './ScheduleFields';
import { DescriptionField, TitleField, VenueFields } from './TextFields';
import { TypeField } from './TypeField';

function EventForm({ calendar, event }) {
  const [store] = useState(() =>
    createEditorStore({
      calendarId: calendar.id,
      baseEvent: event,
      initialFields: event ? extractFields(event) : createBlankFields(calendar, getToday()),
    }),
  );

  return (
    <EditorStoreContext value={store}>
      <Screen topBar={<TopBar hasCloseIcon />} footer={<PublishBar />}>
        <ScreenHeader overline={calendar.name} title={event ? 'Edit event' : 'New event'} />
        <OfflineBar message="You’re offline. Publish once you’re back online." />
        <TitleField />
        <TypeField />
        <Section title="When">
          <ScheduleFields />
        </Section>
        <Section title="Where">
          <VenueFields />
        </Section>
        <Section title="Details">
          <DescriptionField />
        </Section>
      </Screen>
    </EditorStoreContext>
  );
}

/** Edits `event`, or without one creates an event in the calendar. */
export function EventEditor({ calendarId, event }) {
  const query = useCalendar(calendarId);
  return query.data ? (
    <EventForm calendar={query.data} event={event} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
