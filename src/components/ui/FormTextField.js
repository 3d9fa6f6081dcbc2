import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
