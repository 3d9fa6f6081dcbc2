import { vars } from 'nativewind';
import { useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { COLORS } from './tokens';
import { ColorsContext } from './useColors';

function createVariables(colors) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color])),
  );
}

/** Provides the theme's colours, as CSS variables and to `useColors`. Each Modal has its own. */
export function ThemeScope({ children }) {
  const colors = useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
  const variables = useMemo(() => createVariables(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ColorsContext>
  );
}
