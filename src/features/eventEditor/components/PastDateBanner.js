import { Banner } from '../../../components/ui/Banner';
import { useToday } from '../../../lib/useNow';
import { useEditorState } from '../editorStore';

/** Warns of a new or duplicated event that would be over when it is published. */
export function PastDateBanner() {
  const today = useToday();
  const isPast = useEditorState(({ baseEvent, fields }) => {
    const { endDate } = fields.agendaSessions.at(-1) ?? fields;
    return !baseEvent && !fields.rrule && endDate < today;
  });
  if (!isPast) return null;

  return (
    <Banner
      icon="time-outline"
      message="This date has passed, so it won’t show in anyone’s feed."
    />
  );
}
