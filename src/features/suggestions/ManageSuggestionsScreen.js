import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useCalendar } from '../calendars/api';
import { useCalendarSuggestions } from './api';
import { SuggestionListScreen } from './components/SuggestionListScreen';

const FILTERS = {
  open: {
    label: 'To review',
    emptyTitle: 'All caught up',
    emptyMessage: 'When a member suggests a change to an event, it shows up here.',
  },
  reviewed: {
    label: 'Reviewed',
    emptyTitle: 'Nothing reviewed yet',
    emptyMessage: 'Applied and declined suggestions are kept here.',
  },
};

export function ManageSuggestionsScreen() {
  const { calendarId } = useLocalSearchParams();
  const [state, setState] = useState('open');
  const { data: calendar } = useCalendar(calendarId);
  const list = useCalendarSuggestions(calendarId, state);
  const { emptyTitle, emptyMessage } = FILTERS[state];

  return (
    <SuggestionListScreen
      list={list}
      header={
        <>
          <ScreenHeader overline={calendar?.name} title="Suggestions" />
          <OfflineBar updatedAt={list.query.dataUpdatedAt} />
          <ChipGroup label="Show">
            {Object.entries(FILTERS).map(([value, { label }]) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === state}
                onPress={() => setState(value)}
              />
            ))}
          </ChipGroup>
        </>
      }
      emptyState={<EmptyState icon="git-compare" title={emptyTitle} message={emptyMessage} />}
    />
  );
}
