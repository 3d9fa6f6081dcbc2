import { View } from 'react-native';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { useLayout } from '../../../theme/useLayout';
import { createDefaultTerm, isValidTerm } from '../terms';

export function TermFields({ term, isNewTerm = false, onChange }) {
  const { isCompact } = useLayout();
  const fieldClass = isCompact ? '' : 'flex-1';

  // A new term of the usual length keeps that length when its start moves.
  function changeStart(termStart) {
    const hasDefaultLength = term.termEnd === createDefaultTerm(term.termStart).termEnd;
    onChange(isNewTerm && hasDefaultLength ? createDefaultTerm(termStart) : { ...term, termStart });
  }

  return (
    <View className={`gap-3 ${isCompact ? '' : 'flex-row'}`}>
      <DateTimeField
        mode="date"
        label="Term starts"
        value={term.termStart}
        className={fieldClass}
        onChange={changeStart}
      />
      <DateTimeField
        mode="date"
        label="Term ends"
        value={term.termEnd}
        error={isValidTerm(term) ? undefined : 'Pick a date on or after the start.'}
        className={fieldClass}
        onChange={(termEnd) => onChange({ ...term, termEnd })}
      />
    </View>
  );
}
