import { router } from 'expo-router';
import { View } from 'react-native';
import { RowGroupItem } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFeedback } from '../../../components/ui/useFeedback';
import { getGroupEdges } from '../../../lib/collections';
import { formatInstant } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { useCalendarDrafts, useRemoveDraft } from '../../eventEditor/drafts';
import { formatScopeLabel } from '../../eventEditor/scopeLabel';
import { EventThumbnail } from '../../occurrences/components/EventThumbnail';

function DraftRow({ draft }) {
  const { key, href, fields, baseEvent, savedAt } = draft;
  const requestConfirmation = useConfirmation();
  const removeDraft = useRemoveDraft();
  const { reportSuccess } = useFeedback();
  const title = fields.title.trim() || 'Untitled event';
  const kind = baseEvent
    ? joinDetails('Unpublished changes', formatScopeLabel(draft))
    : 'New event';
  const savedLabel = `Saved ${formatInstant(savedAt)}`;

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: baseEvent
        ? `Your changes to “${title}” will be lost. The published event stays as it is.`
        : `“${title}” hasn’t been published, so everything in it will be lost.`,
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeDraft(key);
    reportSuccess('Draft discarded');
  }

  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        label={`${title}, ${kind}, ${savedLabel}`}
        className="flex-1 flex-row items-center gap-3 p-3"
        onPress={() => router.push(href)}
      >
        <EventThumbnail event={fields} />
        <View className="flex-1 gap-0.5">
          <Text variant="headline" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{kind}</Text>
          <Text variant="caption" color="text-muted">
            {savedLabel}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        tone="plain"
        label={`Discard ${title}`}
        onPress={discardDraft}
      />
    </View>
  );
}

/** The calendar's drafts on this device. Other props go to the list screen. */
export function DraftList({ calendarId, ...props }) {
  const drafts = useCalendarDrafts(calendarId);
  const renderRow = ({ item, index }) => (
    <RowGroupItem {...getGroupEdges(drafts, index)}>
      <DraftRow draft={item} />
    </RowGroupItem>
  );

  return (
    <ListScreen
      data={drafts}
      keyExtractor={({ key }) => key}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          icon="create"
          title="No drafts"
          message="Anything you start and don’t publish is saved here, on this device."
        />
      }
      trailer={
        drafts.length > 0 && (
          <Text variant="caption" color="text-muted" className="px-1">
            Drafts stay on this device until you publish them.
          </Text>
        )
      }
      {...props}
    />
  );
}
