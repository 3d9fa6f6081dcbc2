import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { Touchable } from '../components/ui/Touchable';
import { formatIsoDate, formatIsoTime, parseDate, parseTime } from '../lib/dates';
import { useColors } from '../theme/useColors';

const MODES = {
  date: {
    parseValue: parseDate,
    formatValue: formatIsoDate,
    title: 'Pick a date',
    display: 'inline',
  },
  time: {
    parseValue: parseTime,
    formatValue: formatIsoTime,
    title: 'Pick a time',
    display: 'spinner',
  },
};

function IosPicker({ mode, initialDate, onConfirm }) {
  const [date, setDate] = useState(initialDate);
  const colors = useColors();
  return (
    <>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display={MODES[mode].display}
          value={date}
          accentColor={colors['on-accent-container']}
          onValueChange={(_, selectedDate) => setDate(selectedDate)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(date)} />
    </>
  );
}

/** Opens the platform's picker when `children` is pressed. `value` is YYYY-MM-DD, HH:mm or null. */
export function DateTimeInput({ mode, value, label, onChange, children }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { parseValue, formatValue, title } = MODES[mode];
  const initialDate = value ? parseValue(value) : new Date();

  function confirmDate(date) {
    setIsSheetOpen(false);
    onChange(formatValue(date));
  }

  function openPicker() {
    if (Platform.OS === 'ios') setIsSheetOpen(true);
    else
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onValueChange: (_, date) => confirmDate(date),
      });
  }

  return (
    <>
      <Touchable label={label} hitSlop={4} onPress={openPicker}>
        {children}
      </Touchable>
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <IosPicker mode={mode} initialDate={initialDate} onConfirm={confirmDate} />
      </Sheet>
    </>
  );
}
