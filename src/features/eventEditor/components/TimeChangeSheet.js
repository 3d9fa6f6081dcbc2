import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';

/** Calls `onSelect` with the API's `timeChange` value. */
export function TimeChangeSheet({ onSelect, ...sheetProps }) {
  return (
    <Sheet title="This was already moved" subtitle="What kind of change is this?" {...sheetProps}>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title="Correct announced time"
          subtitle="Fixes a mistake in the new time. Nobody is notified."
          onPress={() => onSelect('correct')}
        />
        <ListRow
          icon="calendar-outline"
          title="Move again"
          subtitle="Plans changed. People are notified."
          onPress={() => onSelect('move')}
        />
      </RowGroup>
    </Sheet>
  );
}
