import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { ListScreen } from '../../../components/ui/ListScreen';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { navigateBack } from '../../../lib/navigation';
import { useLayout } from '../../../theme/useLayout';
import { closeReview } from '../links';
import { listReviewRows } from '../reviewRows';
import { useReviewActions } from '../reviewStore';
import { useCreateDrafts } from '../useCreateDrafts';
import { useReview } from '../useReview';
import { ChangedEventRow } from './ChangedEventRow';
import { DraftRow } from './DraftRow';
import { ListEndBanner, ReviewHeader } from './ReviewHeader';
import { ReviewToolbar } from './ReviewToolbar';
import { SkippedRow } from './SkippedRow';

const LONG_LIST_DRAFT_COUNT = 6;
// The footer rides above the keyboard, and a focused field must clear both.
const FOCUSED_FIELD_OFFSET = 170;
const DISCARD_CONFIRMATION = {
  title: 'Discard these drafts?',
  message: 'They won’t be added to the calendar, and your changes will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep reviewing',
  isDestructive: true,
};

const renderScrollView = (props) => (
  <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...props} />
);

/** Several drafts can be open: closing one above would move the pressed row off the screen. */
function useExpandedKeys(drafts) {
  const firstDraft = drafts.find(({ isComplete }) => !isComplete || drafts.length === 1);
  const [expandedKeys, setExpandedKeys] = useState(firstDraft ? [firstDraft.sourceKey] : []);

  function setExpanded(sourceKey, isExpanded = true) {
    setExpandedKeys((keys) =>
      isExpanded ? [...keys, sourceKey] : keys.filter((key) => key !== sourceKey),
    );
  }
  return [expandedKeys, setExpanded];
}

function DiscardButton({ onDiscard }) {
  const requestConfirmation = useConfirmation();

  async function confirmDiscard() {
    if (!(await requestConfirmation(DISCARD_CONFIRMATION))) return;
    navigateBack();
    onDiscard();
  }
  return <IconButton icon="trash-outline" label="Discard drafts" onPress={confirmDiscard} />;
}

function CreateBar({ creation }) {
  const isOffline = useIsOffline();
  const { isCompact } = useLayout();
  const hasCaption = !creation.errorMessage && (isOffline || !isCompact);
  return (
    <>
      <SubmitButton
        label={`Create ${creation.selectedCount} selected`}
        submission={creation}
        isDisabled={creation.selectedCount === 0}
        onPress={creation.createDrafts}
      />
      {hasCaption && (
        <Text variant="caption" color="text-muted" className="text-center">
          {isOffline
            ? 'Connect to create these events.'
            : 'Nothing is created until you tap Create.'}
        </Text>
      )}
    </>
  );
}

export function DraftReview({ calendar, batch, preview }) {
  const review = useReview(batch, preview);
  const { drafts } = review;
  const { editDrafts, discardReview } = useReviewActions(batch);
  const [expandedKeys, setExpanded] = useExpandedKeys(drafts);
  const [filterKeys, setFilterKeys] = useState(null);
  const creation = useCreateDrafts(batch, review, { onDraftRefused: setExpanded });
  const visibleDrafts = filterKeys
    ? drafts.filter(({ sourceKey }) => filterKeys.has(sourceKey))
    : drafts;

  const isLongList = drafts.length >= LONG_LIST_DRAFT_COUNT;
  const isFinished =
    drafts.length === 0 || (preview.isPartlyCreated && creation.selectedCount === 0);

  function renderRow({ item: row }) {
    if (row.type === 'changed') return <ChangedEventRow row={row} />;
    if (row.type === 'skipped') return <SkippedRow row={row} />;
    return (
      <DraftRow
        row={row}
        calendarTimeZone={calendar.timeZone}
        onExpand={setExpanded}
        onEdit={editDrafts}
      />
    );
  }

  return (
    <ListScreen
      topBar={<TopBar>{drafts.length > 0 && <DiscardButton onDiscard={discardReview} />}</TopBar>}
      header={
        <>
          <ReviewHeader
            source={batch.source}
            review={review}
            isPartlyCreated={preview.isPartlyCreated}
          />
          <OfflineBar message="You’re offline. Drafts stay on this device." />
          {isLongList && <ListEndBanner review={review} />}
          {(isLongList || Boolean(filterKeys)) && (
            <ReviewToolbar
              drafts={drafts}
              visibleDrafts={visibleDrafts}
              filterKeys={filterKeys}
              onFilter={setFilterKeys}
              onEdit={editDrafts}
            />
          )}
        </>
      }
      footer={
        isFinished ? (
          <Button label="Done" onPress={() => closeReview(batch)} />
        ) : (
          <CreateBar creation={creation} />
        )
      }
      data={listReviewRows({ ...review, drafts: visibleDrafts, expandedKeys })}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
    />
  );
}
