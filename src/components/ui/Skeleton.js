import { View } from 'react-native';
import { RowGroup } from './Card';

export function SkeletonBlock({ className }) {
  return <View className={`bg-surface-muted ${className}`} />;
}

/** Rows in the shape of a list that is loading. */
export function SkeletonRows({ rowCount = 4, hasThumbnail = false }) {
  return (
    <RowGroup accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 p-3.5">
          <SkeletonBlock
            className={hasThumbnail ? 'h-16 w-16 rounded-thumbnail' : 'h-11 w-11 rounded-full'}
          />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className={`h-3.5 rounded-full ${index % 2 ? 'w-1/2' : 'w-2/3'}`} />
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
