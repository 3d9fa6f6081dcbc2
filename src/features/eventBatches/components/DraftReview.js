import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useIsOffline } from '../../../api/SessionProvider';
import { Banner } from '../../../components/ui/Banner';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { ListScreen } from '../../../components/ui/ListScreen';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { navigateBack } from '../../../lib/navigation';
import { formatCount } from '../../../lib/text';
import { describeReviewStatus, SOURCE_NAMES } from '../labels';
import { listReviewRows } from '../reviewRows';
import { useReviewActions } from '../reviewStore';
import { useCreateDrafts } from '../useCreateDrafts';
import { useReview } from '../useReview';
import { DraftRow } from './DraftRow';
import { ReviewToolbar } from './ReviewToolbar';
import { SkippedRow } from './SkippedRow';

const LONG_LIST_DRAFT_COUNT = 6;
// The footer rides above the keyboard, and a focused field must clear both.
const FOCUSED_FIELD_OFFSET = 170;
const DISCARD_CONFIRMATION = {
  title: 'Discard these drafts?',
  message: 'They and your changes to them will be removed. Nothing is created.',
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

function ReviewHeader({ source, drafts, isPartlyCreated }) {
  const title =
    drafts.length > 0
      ? `${formatCount(drafts.length, 'event')} ${isPartlyCreated ? 'left' : 'found'}`
      : 'No new events';
  const subtitle = drafts.length > 0 ? describeReviewStatus(drafts) : 'Nothing to create';
  useAnnouncement(`${title}. ${subtitle}`);
  return <ScreenHeader overline={SOURCE_NAMES[source]} title={title} subtitle={subtitle} />;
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
  return (
    <>
      <SubmitButton
        label={`Create ${creation.selectedCount} selected`}
        submission={creation}
        isDisabled={creation.selectedCount === 0}
        onPress={creation.createDrafts}
      />
      <Text variant="caption" color="text-muted" className="text-center">
        {isOffline ? 'Connect to create these events.' : 'Nothing is created until you tap Create.'}
      </Text>
    </>
  );
}

export function DraftReview({ calendar, batch, preview }) {
  const { drafts, skippedEntries } = useReview(batch, preview);
  const { editDrafts, discardReview } = useReviewActions(batch);
  const [expandedKeys, setExpanded] = useExpandedKeys(drafts);
  const [filterKeys, setFilterKeys] = useState(null);
  const creation = useCreateDrafts(batch, drafts, { onDraftRefused: setExpanded });
  const visibleDrafts = filterKeys
    ? drafts.filter(({ sourceKey }) => filterKeys.has(sourceKey))
    : drafts;

  const isLongList = drafts.length >= LONG_LIST_DRAFT_COUNT;

  const renderRow = ({ item: row }) =>
    row.type === 'draft' ? (
      <DraftRow
        row={row}
        calendarTimeZone={calendar.timeZone}
        onExpand={setExpanded}
        onEdit={editDrafts}
      />
    ) : (
      <SkippedRow row={row} />
    );

  return (
    <ListScreen
      topBar={<TopBar>{drafts.length > 0 && <DiscardButton onDiscard={discardReview} />}</TopBar>}
      header={
        <>
          <ReviewHeader
            source={batch.source}
            drafts={drafts}
            isPartlyCreated={preview.isPartlyCreated}
          />
          <OfflineBar message="You’re offline. Drafts stay on this device." />
          {isLongList && skippedEntries.length > 0 && (
            <Banner
              icon="information-circle-outline"
              tone="muted"
              message={`${formatCount(skippedEntries.length, 'entry is', 'entries are')} left out. The end of the list says why.`}
            />
          )}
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
      footer={drafts.length > 0 && <CreateBar creation={creation} />}
      data={listReviewRows({ drafts: visibleDrafts, skippedEntries, expandedKeys })}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
    />
  );
}
