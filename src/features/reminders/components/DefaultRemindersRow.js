import { useState } from 'react';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { formatOffsets, normalizeOffsets } from '../offsets';
import { OffsetsForm } from './OffsetsForm';

/** A controlled row of a RowGroup. `value` holds the default offsets in minutes. */
export function DefaultRemindersRow({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const offsets = normalizeOffsets(value);

  function submitOffsets(newOffsets) {
    setIsOpen(false);
    onChange(newOffsets);
  }

  return (
    <>
      <ListRow
        title="Default reminders"
        value={formatOffsets(offsets)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Default reminders"
        subtitle="For Going, Maybe and bookmarked events"
        onClose={() => setIsOpen(false)}
      >
        <OffsetsForm
          initialOffsets={offsets}
          hasAllDayHint
          submitLabel="Done"
          onSubmit={submitOffsets}
        />
      </Sheet>
    </>
  );
}
