import { Columns } from '../../../components/ui/Columns';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { createDefaultTerm, isValidTerm } from '../terms';

export function TermFields({ term, isNewTerm = false, onChange }) {
  // A new term of the usual length keeps that length when its start moves.
  function changeStart(termStart) {
    const hasDefaultLength = term.termEnd === createDefaultTerm(term.termStart).termEnd;
    onChange(isNewTerm && hasDefaultLength ? createDefaultTerm(termStart) : { ...term, termStart });
  }

  return (
    <Columns>
      <DateTimeField
        mode="date"
        label="Term starts"
        value={term.termStart}
        onChange={changeStart}
      />
      <DateTimeField
        mode="date"
        label="Term ends"
        value={term.termEnd}
        error={isValidTerm(term) ? undefined : 'Pick a date on or after the start.'}
        onChange={(termEnd) => onChange({ ...term, termEnd })}
      />
    </Columns>
  );
}
