import { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { TextField } from '../../../components/ui/TextField';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { MAX_ADDRESS_LENGTH } from '../../../lib/limits';
import { formatCount } from '../../../lib/text';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { useAddressSuggestions } from '../api';

const MAX_SUGGESTION_COUNT = 4;

export const UNKNOWN_PLACE_MESSAGE = 'End the address with a US city and state, or a ZIP code.';

/**
 * A one-line address whose city, state and ZIP code are completed as the user types. Choosing a
 * suggestion calls `onChangeText(address)` and then `onSelectPlace(place)`. Other props go to
 * TextField.
 */
export function AddressField({ value, onChangeText, onSelectPlace, ...props }) {
  const [typedText, setTypedText] = useState('');
  const query = useAddressSuggestions(useDebouncedValue(typedText));
  const isTyping = value !== '' && value === typedText;
  const suggestions = isTyping ? (query.data ?? []).slice(0, MAX_SUGGESTION_COUNT) : [];
  useAnnouncement(suggestions.length > 0 && formatCount(suggestions.length, 'suggestion'));

  function handleChangeText(text) {
    setTypedText(text);
    onChangeText(text);
  }

  function selectSuggestion({ address, place }) {
    setTypedText('');
    onChangeText(address);
    onSelectPlace?.(place);
  }

  return (
    <View className="gap-2">
      <TextField
        label="Address"
        placeholder="Street, city or ZIP code"
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        characterLimit={MAX_ADDRESS_LENGTH}
        value={value}
        onChangeText={handleChangeText}
        {...props}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.address}
              title={suggestion.locality}
              subtitle={suggestion.street}
              leading={<Icon name="location-outline" color="text-muted" />}
              trailing={null}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
