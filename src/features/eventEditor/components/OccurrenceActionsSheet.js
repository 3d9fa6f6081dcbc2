import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { getToday } from '../../../lib/useNow';
import { formatStartSummary } from '../../occurrences/schedule';
import { useOccurrenceActions } from '../useOccurrenceActions';
import { ScopeList } from './ScopeList';

function ActionRow(props) {
  return <ListRow trailing={null} isDisabled={useIsOffline()} {...props} />;
}

function ActionMenu({ occurrence, actions, onClose }) {
  const [scopePrompt, setScopePrompt] = useState(null);
  const isSeries = occurrence.rrule !== null;
  const noun = isSeries ? 'this date' : 'this event';

  function runAction(action, scope) {
    onClose();
    action(scope);
  }

  function runScopedAction(action, title) {
    if (isSeries) setScopePrompt({ action, title });
    else runAction(action);
  }

  if (scopePrompt && isSeries) {
    return (
      <Section title={scopePrompt.title}>
        <ScopeList
          occurrence={occurrence}
          onSelect={(scope) => runAction(scopePrompt.action, scope)}
        />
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
        <ActionRow
          icon="copy-outline"
          title="Duplicate"
          onPress={() => runAction(actions.duplicateEvent)}
        />
        {occurrence.status === 'cancelled' ? (
          <ActionRow
            icon="refresh-outline"
            title={`Restore ${noun}`}
            onPress={() => runAction(actions.restoreDate)}
          />
        ) : (
          <ActionRow
            icon="close-circle-outline"
            title={`Cancel ${noun}`}
            onPress={() => runAction(actions.cancelDate)}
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
  const actions = useOccurrenceActions(occurrence, onDeleted);
  return (
    <Sheet
      title={occurrence.title}
      subtitle={formatStartSummary(occurrence, getToday())}
      isOpen={isOpen}
      onClose={onClose}
    >
      <ActionMenu occurrence={occurrence} actions={actions} onClose={onClose} />
    </Sheet>
  );
}
