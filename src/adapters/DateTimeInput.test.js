import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SheetHost } from '../components/ui/SheetHost';
import { AdaptersContext } from './context';
import { DateTimeInput } from './DateTimeInput';
import { screenReader } from './screenReader';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const confirmPickerValue = Platform.select({
  ios(date) {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  android: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
});

test.each([
  ['date', '2027-03-09'],
  ['time', '23:30'],
])('the %s picker reports the wall-clock value %s', (mode, expected) => {
  const onChange = jest.fn();
  render(
    <AdaptersContext value={{ screenReader }}>
      <SheetHost>
        <DateTimeInput mode={mode} value={null} label="Starts" onChange={onChange} />
      </SheetHost>
    </AdaptersContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Starts' }));

  confirmPickerValue(new Date('2027-03-09T23:30:00-06:00'));

  expect(onChange).toHaveBeenCalledWith(expected);
});
