import { View } from 'react-native';
import { RowGroupItem } from './Card';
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

/** A RowGroupItem of a virtualized list. The first one of a section shows the section's `title`. */
export function SectionItem({ title, isFirst, isLast, children }) {
  return (
    <>
      {isFirst && (
        <View className="pb-3 pt-1">
          <SectionTitle>{title}</SectionTitle>
        </View>
      )}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        {children}
      </RowGroupItem>
    </>
  );
}
