import { View } from 'react-native';

const OVERLAY_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

export function DateTimeInput({ mode, value, label, onChange, children }) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        style={OVERLAY_STYLE}
        onClick={(event) => event.target.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
      />
    </View>
  );
}
