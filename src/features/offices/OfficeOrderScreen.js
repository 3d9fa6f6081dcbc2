import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { RowGroup } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { getGroupEdges } from '../../lib/collections';
import { navigateBack } from '../../lib/navigation';
import { useOfficeRoster, useReorderOffices } from './api';
import { useOfficeSubmission } from './useOfficeSubmission';

/** An office that another advisor adds in the meantime sorts last. */
function sortOffices(offices, officeIds) {
  const getIndex = ({ id }) => (officeIds.includes(id) ? officeIds.indexOf(id) : officeIds.length);
  return [...offices].sort((a, b) => getIndex(a) - getIndex(b));
}

function OrderRow({ title, isFirst, isLast, onMove }) {
  return (
    <View className="flex-row items-center gap-1.5 py-2 pl-4 pr-3">
      <Text variant="headline" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon="arrow-up"
        tone="muted"
        label={`Move ${title} up`}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        tone="muted"
        label={`Move ${title} down`}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

function OfficeOrderForm({ calendarId, storedOffices }) {
  const { screenReader } = useAdapters();
  const [officeIds, setOfficeIds] = useState([]);
  const offices = sortOffices(storedOffices, officeIds);
  const hasChanges = offices.some((office, index) => office !== storedOffices[index]);
  const disableGuard = useUnsavedChangesGuard(hasChanges);
  const submission = useOfficeSubmission(useReorderOffices(calendarId));

  function moveOffice(office, targetIndex) {
    const reorderedIds = offices.map(({ id }) => id).filter((id) => id !== office.id);
    reorderedIds.splice(targetIndex, 0, office.id);
    setOfficeIds(reorderedIds);
    screenReader.announceMessage(`${office.title}, ${targetIndex + 1} of ${offices.length}`);
  }

  async function saveOrder() {
    if (!(await submission.submit({ officeIds: offices.map(({ id }) => id) }, 'Order saved')))
      return;
    disableGuard();
    navigateBack();
  }

  const footer = (
    <SubmitButton
      label="Save order"
      submission={submission}
      isDisabled={!hasChanges}
      onPress={saveOrder}
    />
  );
  return (
    <Screen topBar={<TopBar hasCloseIcon />} footer={footer}>
      <ScreenHeader overline="Offices" title="Reorder" subtitle="Highest office first" />
      <OfflineChangesBar />
      <RowGroup>
        {offices.map((office, index) => (
          <OrderRow
            key={office.id}
            title={office.title}
            {...getGroupEdges(offices, index)}
            onMove={(offset) => moveOffice(office, index + offset)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function OfficeOrderScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useOfficeRoster(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  return <OfficeOrderForm calendarId={calendarId} storedOffices={query.data.offices} />;
}
