import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { getToday } from '../../../lib/useNow';
import { useColors } from '../../../theme/useColors';
import { formatStartSummary } from '../../occurrences/schedule';
import { useOccurrenceActions } from '../useOccurrenceActions';
import { ScopeList } from './ScopeList';

function ActionRow(props) {
  return <ListRow trailing={null} isDisabled={useIsOffline()} {...props} />;
}

function ActionProgress({ message }) {
  const colors = useColors();
  return (
    <RowGroup accessible role="progressbar" aria-label={message}>
      <ListRow title={message} leading={<ActivityIndicator aria-hidden color={colors.text} />} />
    </RowGroup>
  );
}

function ActionMenu({ occurrence, actions }) {
  const [scopePrompt, setScopePrompt] = useState(null);
  const isSeries = occurrence.rrule !== null;
  const noun = isSeries ? 'this date' : 'this event';

  function runScopedAction(action, title) {
    if (isSeries) setScopePrompt({ action, title });
    else action();
  }

  if (scopePrompt && isSeries) {
    return (
      <Section title={scopePrompt.title}>
        <ScopeList occurrence={occurrence} onSelect={scopePrompt.action} />
        <Button label="Back" tone="muted" onPress={() => setScopePrompt(null)} />
      </Section>
    );
  }

  return (
    <>
      <OfflineBar message="You’re offline. Events can be changed once you’re back online." />
      <RowGroup>
        <ActionRow
          icon="create-outline"
          title="Edit"
          onPress={() => runScopedAction(actions.editScope, 'Edit which dates?')}
        />
        <ActionRow icon="copy-outline" title="Duplicate" onPress={actions.duplicateEvent} />
        {occurrence.status === 'cancelled' ? (
          <ActionRow
            icon="refresh-outline"
            title={`Restore ${noun}`}
            onPress={actions.restoreDate}
          />
        ) : (
          <ActionRow
            icon="close-circle-outline"
            title={`Cancel ${noun}`}
            onPress={actions.cancelDate}
          />
        )}
        <ActionRow
          leading={<IconCircle icon="trash-outline" tone="danger" />}
          title="Delete"
          titleColor="danger"
          onPress={() => runScopedAction(actions.deleteScope, 'Delete which dates?')}
        />
      </RowGroup>
    </>
  );
}

/** Edit, duplicate, cancel, restore and delete. `onDeleted` runs once `occurrence` is gone. */
export function OccurrenceActionsSheet({ occurrence, isOpen, onClose, onDeleted }) {
  const actions = useOccurrenceActions(occurrence, { onDone: onClose, onDeleted });
  return (
    <Sheet
      title={occurrence.title}
      subtitle={formatStartSummary(occurrence, getToday())}
      isOpen={isOpen}
      onClose={onClose}
    >
      {actions.pendingMessage ? (
        <ActionProgress message={actions.pendingMessage} />
      ) : (
        <ActionMenu occurrence={occurrence} actions={actions} />
      )}
    </Sheet>
  );
}
