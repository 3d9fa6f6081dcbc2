import { View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInputBox } from './TextInputBox';

export function SearchField({ value, onChangeText, ...props }) {
  return (
    <TextInputBox
      isRound
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View className="-mr-1.5 pl-3.5">
          <Icon name="search-outline" color="text-muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            tone="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
