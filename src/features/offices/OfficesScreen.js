import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { TopBar } from '../../components/ui/TopBar';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { useCreateOffice, useOfficeRoster } from './api';
import { OfficeRolesBanner } from './components/OfficeRolesBanner';
import { OfficeRow } from './components/OfficeRow';
import { OfficeTitleForm } from './components/OfficeTitleForm';
import { findInstallation } from './terms';

function NewOfficeForm({ calendarId, onSaved }) {
  const mutation = useCreateOffice(calendarId);
  return <OfficeTitleForm mutation={mutation} successMessage="Office added" onSaved={onSaved} />;
}

function OfficeActions({ canReorder, onOpen, onAdd }) {
  const isOffline = useIsOffline();
  return (
    <>
      <IconButton icon="key-outline" label="Office roles" onPress={() => onOpen('roles')} />
      {canReorder && (
        <IconButton
          icon="swap-vertical"
          label="Reorder offices"
          isDisabled={isOffline}
          onPress={() => onOpen('order')}
        />
      )}
      <IconButton icon="add" label="Add an office" isDisabled={isOffline} onPress={onAdd} />
    </>
  );
}

function OfficeList({ calendarId, offices, onOpen, onAdd }) {
  const isOffline = useIsOffline();
  if (offices.length === 0) {
    return (
      <EmptyState
        icon="ribbon"
        title="No offices yet"
        message="Add your chapter’s offices, then install a member in each."
      >
        <Button label="Add an office" icon="add" isDisabled={isOffline} onPress={onAdd} />
      </EmptyState>
    );
  }

  return (
    <>
      <OfficeRolesBanner calendarId={calendarId} offices={offices} />
      <RowGroup>
        {offices.map((office) => (
          <OfficeRow key={office.id} office={office} onPress={() => onOpen(office.id)} />
        ))}
      </RowGroup>
    </>
  );
}

export function OfficesScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useOfficeRoster(calendarId);
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);

  const offices = query.data?.offices ?? [];
  const hasOffices = offices.length > 0;
  const filledCount = offices.filter((office) => findInstallation(office, 'current')).length;
  const openRoute = (path) => router.push(`/calendars/${calendarId}/manage/offices/${path}`);
  const actionProps = { onOpen: openRoute, onAdd: () => setIsAdding(true) };

  const topBar = (
    <TopBar>
      {hasOffices && <OfficeActions canReorder={offices.length > 1} {...actionProps} />}
    </TopBar>
  );
  const footer = hasOffices && (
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
        subtitle={hasOffices && `${filledCount} of ${offices.length} filled`}
      />
      {query.data ? (
        <OfficeList calendarId={calendarId} offices={offices} {...actionProps} />
      ) : (
        <QueryFallback query={query} />
      )}
      <Sheet title="Add an office" isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <NewOfficeForm calendarId={calendarId} onSaved={() => setIsAdding(false)} />
      </Sheet>
    </Screen>
  );
}
