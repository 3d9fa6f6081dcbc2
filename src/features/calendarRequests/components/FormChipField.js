import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';

/** One choice among `labels`, which maps each value to its label, bound to a form field. */
export function FormChipField({ control, name, label, labels }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup label={label}>
        {Object.entries(labels).map(([value, chipLabel]) => (
          <Chip
            key={value}
            label={chipLabel}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
