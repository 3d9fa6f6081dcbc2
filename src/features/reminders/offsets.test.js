import { formatOffsets, parseCustomOffset } from './offsets';

test.each([
  [' 45 ', 'minute', 45],
  ['0', 'minute', 0],
  ['1.5', 'hour', 90],
  ['10,080', 'minute', 10_080],
  ['7', 'day', 10_080],
])('"%s" %ss is an offset of %d', (text, unit, offset) => {
  expect(parseCustomOffset(text, unit)).toEqual({ offset });
});

test.each(['', 'soon', '-5', '1e3', '1,5'])('"%s" is not a number', (text) => {
  expect(parseCustomOffset(text, 'minute')).toEqual({ error: 'Enter a number, like 2 or 1.5.' });
});

test('10,081 minutes is past the limit', () => {
  expect(parseCustomOffset('10081', 'minute')).toEqual({
    error: 'Reminders can be up to 7 days before.',
  });
});

test('each offset is shown in its largest whole unit', () => {
  expect(formatOffsets([10_080, 2880, 90, 60, 0])).toBe(
    '1 week, 2 days, 90 minutes, 1 hour, At start',
  );
});
