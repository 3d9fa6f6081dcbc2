import { createContext, useContext, useRef } from 'react';
import { Pressable } from 'react-native';

/** A ref to the control that was pressed last, to which a closing sheet returns the focus. */
export const PressedControlContext = createContext({ current: null });

/** The base of every control. `label` is its accessible name, and starts with its visible text. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  className = '',
  onPress,
  ...props
}) {
  const controlRef = useRef(null);
  const pressedControlRef = useContext(PressedControlContext);

  function handlePress(event) {
    pressedControlRef.current = controlRef.current;
    return onPress?.(event);
  }

  return (
    <Pressable
      ref={controlRef}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={`active:opacity-60 ${isDisabled ? 'opacity-50' : ''} ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
