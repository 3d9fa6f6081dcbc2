import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChipSelect } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';

/**
 * One choice among `labels`, which maps each value to its label, bound to a form field. It must be a
 * direct child of the Screen that has `scrollRef`.
 */
export function FormChipField({ control, name, label, labels, scrollRef }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const offsetRef = useRef(0);

  // The form focuses its first invalid field. Chips take no focus, so they scroll into view.
  useImperativeHandle(ref, () => ({
    focus: () => scrollRef.current.scrollTo({ y: offsetRef.current }),
  }));

  function handleLayout({ nativeEvent }) {
    offsetRef.current = nativeEvent.layout.y;
  }

  return (
    <View onLayout={handleLayout}>
      <Field label={label} error={error?.message}>
        <ChipSelect label={label} labels={labels} value={value} onChange={onChange} />
      </Field>
    </View>
  );
}
