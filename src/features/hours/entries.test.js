import { createEntryFormSchema, describeRecorder } from './entries';

const parseHoursField = (text) => createEntryFormSchema('manual').shape.hours.safeParse(text);

test.each([
  ['2.5', 2.5],
  [' 2,75 ', 2.75],
  ['.25', 0.25],
  ['3.', 3],
])('the text "%s" is %d hours', (text, expectedHours) => {
  expect(parseHoursField(text).data).toBe(expectedHours);
});

test.each([
  ['', 'Enter a number, like 2.5.'],
  ['0', 'Enter at least 0.25 hours.'],
  ['1.1', 'Use quarter hours, like 2.25, 2.5 or 2.75.'],
  ['201', 'Enter 200 hours or fewer.'],
  ['1,000', 'Enter a number, like 2.5.'],
  ['two', 'Enter a number, like 2.5.'],
])('the text "%s" is refused with "%s"', (text, expectedMessage) => {
  expect(parseHoursField(text).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  ['Lee', null, 1, 'Recorded by Lee'],
  ['Lee', 'Lee', 2, 'Recorded by Lee'],
  ['Lee', 'Ada', 2, 'Recorded by Lee, corrected by Ada'],
  [null, null, 1, 'Recorded by a former member'],
])(
  'recorder %s and corrector %s at version %d read "%s"',
  (recordedByName, correctedByName, version, expectedText) => {
    expect(describeRecorder({ recordedByName, correctedByName, version })).toBe(expectedText);
  },
);
