import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ChipSelect } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useCalendar } from '../calendars/api';
import { useCalendarSuggestions } from './api';
import { SuggestionListScreen } from './components/SuggestionListScreen';

const STATE_LABELS = { open: 'To review', reviewed: 'Reviewed' };

const EMPTY_STATES = {
  open: {
    title: 'All caught up',
    message: 'When a member suggests a change to an event, it shows up here.',
  },
  reviewed: {
    title: 'Nothing reviewed yet',
    message: 'Applied and declined suggestions are kept here.',
  },
};

export function ManageSuggestionsScreen() {
  const { calendarId } = useLocalSearchParams();
  const [state, setState] = useState('open');
  const { data: calendar } = useCalendar(calendarId);
  const list = useCalendarSuggestions(calendarId, state);

  return (
    <SuggestionListScreen
      list={list}
      header={
        <>
          <ScreenHeader overline={calendar?.name} title="Suggestions" />
          <OfflineBar message="You’re offline. Review suggestions once you’re back online." />
          <ChipSelect label="Show" labels={STATE_LABELS} value={state} onChange={setState} />
        </>
      }
      emptyState={<EmptyState icon="git-compare" {...EMPTY_STATES[state]} />}
    />
  );
}
