import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TopBar } from '../../components/ui/TopBar';
import { DraftList } from './components/DraftList';
import { AddEventsButton, ManageEventsHeader } from './components/ManageEventsHeader';
import { PublishedEventList } from './components/PublishedEventList';

export function ManageEventsScreen() {
  const { calendarId } = useLocalSearchParams();
  const [tab, setTab] = useState('upcoming');
  const listProps = {
    calendarId,
    topBar: (
      <TopBar>
        <AddEventsButton calendarId={calendarId} method="new" label="New event" icon="add" />
      </TopBar>
    ),
    header: <ManageEventsHeader calendarId={calendarId} tab={tab} onTabChange={setTab} />,
  };

  return tab === 'drafts' ? (
    <DraftList {...listProps} />
  ) : (
    <PublishedEventList period={tab} {...listProps} />
  );
}
