import { View } from 'react-native';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      color="on-accent-container"
      className="px-1 pt-3"
    >
      {children}
    </Text>
  );
}

export function Section({ title, children }) {
  return (
    <View className="gap-3">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
