import { ScrollView, View } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { Button } from './Button';

/** One choice of a group. Pass `role="checkbox"` where several can be selected. */
export function Chip({ isSelected, role = 'radio', onPress, ...props }) {
  const { haptics } = useAdapters();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Button
      size="small"
      tone={isSelected ? 'inverse' : 'muted'}
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      {...props}
    />
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ label, role = 'radiogroup', children }) {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-1.5 gap-y-2">
      {children}
    </View>
  );
}

/** Chips on one line that scrolls to the screen's edges. */
export function ChipScroller({ label, role = 'radiogroup', children }) {
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role={role} aria-label={label} className="flex-row gap-1.5 px-4 py-1">
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

/** One choice among `labels`, which maps each value to its label. */
export function ChipSelect({ label, labels, value, chipClassName, onChange }) {
  return (
    <ChipGroup label={label}>
      {Object.entries(labels).map(([chipValue, chipLabel]) => (
        <Chip
          key={chipValue}
          label={chipLabel}
          className={chipClassName}
          isSelected={chipValue === value}
          onPress={() => onChange(chipValue)}
        />
      ))}
    </ChipGroup>
  );
}
