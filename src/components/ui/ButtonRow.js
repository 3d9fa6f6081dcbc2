import { View } from 'react-native';

export function ButtonRow({ children }) {
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
}
