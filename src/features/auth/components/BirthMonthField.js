import { format } from 'date-fns/format';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Field, FieldBox } from '../../../components/ui/Field';
import { Icon } from '../../../components/ui/Icon';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

const LABEL = 'Birth month';
const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: format(new Date(2000, index), 'MMMM'),
}));

export function BirthMonthField({ control }) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'birthMonth' });
  const text = field.value ? MONTH_OPTIONS[field.value - 1].label : 'Choose';

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <Touchable label={`${LABEL}, ${text}`} onPress={() => setIsOpen(true)}>
        <FieldBox hasError={fieldState.invalid} className="gap-1 px-3.5 py-2">
          <Text color={field.value ? 'text' : 'text-muted'} className="flex-1">
            {text}
          </Text>
          <Icon name="chevron-down" size={16} />
        </FieldBox>
      </Touchable>
      <OptionSheet
        title={LABEL}
        isOpen={isOpen}
        options={MONTH_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
