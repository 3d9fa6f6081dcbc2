import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TopBar } from '../../components/ui/TopBar';
import { useSubmission } from '../../components/ui/useSubmission';
import { formatInstant } from '../../lib/dates';
import { useRestoreTarget, useTakedowns } from './api';
import { describeTarget, getAdminErrorMessage } from './messages';

function TakedownRow({ takedown }) {
  const { id, title, targetType, createdAt } = takedown;
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const submission = useSubmission(useRestoreTarget({ targetType, targetId: id }), {
    formatError: getAdminErrorMessage,
    hasErrorToast: true,
  });

  async function restoreTarget() {
    const isConfirmed = await requestConfirmation({
      title: `Restore ${title}?`,
      message: 'Everyone who could see it before will see it again.',
      confirmLabel: `Restore ${targetType}`,
    });
    if (isConfirmed) submission.submit(undefined, `${title} restored`);
  }

  const restoreButton = (
    <Button
      label="Restore"
      accessibilityLabel={`Restore ${title}`}
      size="small"
      tone="muted"
      isLoading={submission.isPending}
      isDisabled={isOffline}
      onPress={restoreTarget}
    />
  );
  return (
    <ListRow
      title={title}
      subtitle={`${describeTarget(takedown)}\nSince ${formatInstant(createdAt)}`}
      trailing={restoreButton}
    />
  );
}

function TakedownList({ takedowns }) {
  if (takedowns.length === 0) {
    return (
      <EmptyState
        icon="eye"
        title="Nothing is taken down"
        message="What you take down from a report is listed here, so you can restore it."
      />
    );
  }

  return (
    <RowGroup>
      {takedowns.map((takedown) => (
        <TakedownRow key={takedown.id} takedown={takedown} />
      ))}
    </RowGroup>
  );
}

export function TakedownsScreen() {
  const query = useTakedowns();
  return (
    <Screen topBar={<TopBar />} onRefresh={query.refetch}>
      <ScreenHeader overline="Platform admin" title="Taken down" />
      <OfflineChangesBar />
      {query.data ? <TakedownList takedowns={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
