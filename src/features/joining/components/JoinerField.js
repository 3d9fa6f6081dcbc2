import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { toggleItem } from '../../../lib/collections';
import { getShortName } from '../../currentUser/family';

const LABEL = 'Who is joining?';

/** Lets a guardian choose among the `candidates` of their family. */
export function JoinerField({ control, candidates }) {
  const { field, fieldState } = useController({ control, name: 'userIds' });
  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <ChipGroup role="group" label={LABEL}>
        {candidates.map(({ id, ...person }) => (
          <Chip
            key={id}
            role="checkbox"
            size="medium"
            label={getShortName(person)}
            icon={field.value.includes(id) ? 'checkmark' : 'add'}
            isSelected={field.value.includes(id)}
            onPress={() => field.onChange(toggleItem(field.value, id))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
