import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput } from 'react-native';
import { TEXT_STYLES } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { FieldBox } from './Field';
import { InsideSheetContext } from './Sheet';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 14,
  paddingVertical: 12,
  fontFamily: TEXT_STYLES.body.fontFamily,
  fontSize: TEXT_STYLES.body.fontSize,
  // FieldBox draws the focus indicator.
  outlineStyle: 'solid',
  outlineWidth: 0,
};
const MULTILINE_STYLE = { minHeight: 96, maxHeight: 260, textAlignVertical: 'top' };

/** A text input in its outlined box, without a visible label. Other props go to TextInput. */
export function TextInputBox({
  label,
  hasError,
  isRound,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const colors = useColors();
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldBox hasError={hasError} isFocused={isFocused} isRound={isRound}>
      {leading}
      <Input
        aria-label={label}
        placeholderTextColor={colors['text-muted']}
        style={{
          ...INPUT_STYLE,
          ...(props.multiline && MULTILINE_STYLE),
          color: colors.text,
          ...style,
        }}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...props}
      />
      {trailing}
    </FieldBox>
  );
}
