import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useColors } from './useColors';

function createVariables(colors) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color])),
  );
}

/** Defines the CSS variables behind the colour classes. The app and each Modal have one. */
export function ThemeScope({ children }) {
  const colors = useColors();
  const variables = useMemo(() => createVariables(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
