import { useController } from 'react-hook-form';
import { ChipSelect } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';

/** One choice among `labels`, which maps each value to its label, bound to a form field. */
export function FormChipField({ control, name, label, labels }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipSelect label={label} labels={labels} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
