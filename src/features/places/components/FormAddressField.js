import { useController } from 'react-hook-form';
import { AddressField } from './AddressField';

/** An AddressField bound to the field `name` of a react-hook-form `control`. */
export function FormAddressField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <AddressField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      {...props}
    />
  );
}
