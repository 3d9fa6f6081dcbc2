import { router } from 'expo-router';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { formatInstant } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { useCalendarDrafts } from '../drafts';
import { useEditorState } from '../editorStore';

/** Offers the calendar's latest unpublished event in place of a blank one. */
export function UnfinishedDraftBanner({ currentKey }) {
  const drafts = useCalendarDrafts(useEditorState((state) => state.calendarId));
  const draft = drafts.find(({ key, baseEvent }) => key !== currentKey && !baseEvent);
  if (!draft) return null;

  return (
    <Banner
      icon="document-text-outline"
      title="You have an unfinished draft"
      message={joinDetails(draft.fields.title.trim(), `Saved ${formatInstant(draft.savedAt)}`)}
    >
      <Button
        label="Continue draft"
        size="small"
        tone="inverse"
        onPress={() => router.setParams({ draftKey: draft.key })}
      />
    </Banner>
  );
}
