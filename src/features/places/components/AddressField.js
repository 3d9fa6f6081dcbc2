import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ChipScroller } from '../../../components/ui/Chip';
import { TextField } from '../../../components/ui/TextField';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { MAX_ADDRESS_LENGTH } from '../../../lib/limits';
import { formatCount } from '../../../lib/text';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { useAddressSuggestions } from '../api';

/**
 * A one-line address whose city, state and ZIP code are completed as the user types. Choosing a
 * suggestion calls `onChangeText(address)` and then `onSelectPlace(place)`. Other props go to
 * TextField.
 */
export function AddressField({ value, hint, onChangeText, onSelectPlace, ...props }) {
  const [typedText, setTypedText] = useState('');
  const query = useAddressSuggestions(useDebouncedValue(typedText));
  const isTyping = value !== '' && value === typedText;
  const suggestions = isTyping ? (query.data ?? []) : [];
  const hasSuggestions = suggestions.length > 0;
  useAnnouncement(hasSuggestions && formatCount(suggestions.length, 'suggestion'));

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
        placeholder="Street, city or ZIP"
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        characterLimit={MAX_ADDRESS_LENGTH}
        hint={hasSuggestions ? undefined : hint}
        value={value}
        onChangeText={handleChangeText}
        {...props}
      />
      {/* One line fits in the margin that a screen keeps between a field and the keyboard. */}
      {hasSuggestions && (
        <ChipScroller role="group" label="Matching places">
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion.address}
              label={suggestion.locality}
              icon="location-outline"
              size="small"
              tone="accentContainer"
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}
