import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useIsOffline } from '../../api/SessionProvider';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { TopBar } from '../../components/ui/TopBar';
import { formatDateWithYear } from '../../lib/dates';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { useCreateOffice, useOfficeRoster } from './api';
import { OfficeTitleForm } from './components/OfficeTitleForm';
import { findInstallation } from './terms';

const formatShortDate = (date) => formatDateWithYear(date, 'MMM d');

function OfficeRow({ office, onPress }) {
  const current = findInstallation(office, 'current');
  const next = findInstallation(office, 'future');
  const lines = [
    current ? `${current.displayName} · to ${formatShortDate(current.termEnd)}` : 'Vacant',
    next && `Next: ${next.displayName} · from ${formatShortDate(next.termStart)}`,
  ];

  return (
    <ListRow
      leading={
        current ? (
          <Avatar name={current.displayName} tone="accentContainer" />
        ) : (
          <IconCircle icon="ribbon-outline" />
        )
      }
      title={office.title}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}

function NewOfficeForm({ calendarId, onSaved }) {
  const mutation = useCreateOffice(calendarId);
  return <OfficeTitleForm mutation={mutation} successMessage="Office added" onSaved={onSaved} />;
}

export function OfficesScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useOfficeRoster(calendarId);
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);

  const offices = query.data?.offices ?? [];
  const filledCount = offices.filter((office) => findInstallation(office, 'current')).length;
  const openRoute = (path) => router.push(`/calendars/${calendarId}/manage/offices/${path}`);
  const addProps = { icon: 'add', isDisabled: isOffline, onPress: () => setIsAdding(true) };

  const topBar = (
    <TopBar>
      {offices.length > 1 && (
        <IconButton
          icon="swap-vertical"
          label="Reorder offices"
          isDisabled={isOffline}
          onPress={() => openRoute('order')}
        />
      )}
      {offices.length > 0 && <IconButton label="Add an office" {...addProps} />}
    </TopBar>
  );
  const footer = offices.length > 0 && (
    <Button
      label={filledCount > 0 ? 'Hand over to the next slate' : 'Install a slate'}
      isDisabled={isOffline}
      onPress={() => openRoute('hand-over')}
    />
  );

  return (
    <Screen topBar={topBar} footer={footer} onRefresh={query.refetch}>
      <ManageHeader
        calendarId={calendarId}
        title="Offices"
        subtitle={offices.length > 0 && `${filledCount} of ${offices.length} filled`}
      />
      {!query.data && <QueryFallback query={query} />}
      {query.data && offices.length === 0 && (
        <EmptyState
          icon="ribbon"
          title="No offices yet"
          message="Add your chapter’s offices, then install a member in each."
        >
          <Button label="Add an office" {...addProps} />
        </EmptyState>
      )}
      <RowGroup>
        {offices.map((office) => (
          <OfficeRow key={office.id} office={office} onPress={() => openRoute(office.id)} />
        ))}
      </RowGroup>
      <Sheet title="Add an office" isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <NewOfficeForm calendarId={calendarId} onSaved={() => setIsAdding(false)} />
      </Sheet>
    </Screen>
  );
}
