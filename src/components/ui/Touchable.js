import { Pressable } from 'react-native';

/** The base of every control. `label` is its accessible name, and starts with its visible text. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  className = '',
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={`active:opacity-60 ${isDisabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
