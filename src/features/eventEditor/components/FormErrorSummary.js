import { FieldError } from '../../../components/ui/FieldError';
import { formatList } from '../../../lib/text';
import { useEditorState } from '../editorStore';

const FIELD_NAMES = {
  title: 'title',
  schedule: 'schedule',
  venue: 'venue',
  agendaSessions: 'itinerary',
  description: 'description',
  posterUrl: 'poster',
  posterDescription: 'poster description',
};

function selectErrorSummary({ errors }) {
  const names = Object.keys(FIELD_NAMES)
    .filter((key) => errors[key])
    .map((key) => FIELD_NAMES[key]);
  return names.length > 0 ? `Check the ${formatList(names)}, then try again.` : errors.form;
}

/** Names the invalid fields, which may be scrolled out of view, or shows the form's own error. */
export function FormErrorSummary() {
  return <FieldError message={useEditorState(selectErrorSummary)} />;
}
