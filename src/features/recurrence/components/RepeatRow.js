import { useState } from 'react';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { describeRule } from '../describeRule';
import { useRulePreview } from '../useRulePreview';
import { RepeatForm } from './RepeatForm';

const PREVIEW_DATE_COUNT = 3;

export function RepeatRow({ rrule, startDate, timeZone, excludedDates, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const preview = useRulePreview({ rrule, startDate, timeZone, excludedDates }, PREVIEW_DATE_COUNT);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow
        title={rrule ? describeRule(rrule) : 'Does not repeat'}
        subtitle={preview.error ? 'Needs fixing' : preview.summary}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Repeat" isOpen={isOpen} onClose={closeSheet}>
        <RepeatForm
          initialRule={rrule}
          startDate={startDate}
          timeZone={timeZone}
          onChange={onChange}
          onDone={closeSheet}
        />
      </Sheet>
    </>
  );
}
