import { Banner } from '../../../components/ui/Banner';
import { formatInstant } from '../../../lib/dates';
import { useEditorState } from '../editorStore';

/** Says that the form opened on the stored `draft` of an edit, until a discard or a merge. */
export function ResumedEditBanner({ draft }) {
  const hasSameBase = useEditorState(({ baseFields }) => baseFields === draft.baseFields);
  if (!hasSameBase) return null;

  return (
    <Banner
      icon="document-text-outline"
      title="You have unpublished changes"
      message={`Saved ${formatInstant(draft.savedAt)}`}
    />
  );
}
