import { moveRuleStart } from './repeat';

test.each([
  ['FREQ=WEEKLY;BYDAY=TU;COUNT=4', 'FREQ=WEEKLY;BYDAY=WE;COUNT=4'],
  ['FREQ=WEEKLY;COUNT=4;BYDAY=TU', 'FREQ=WEEKLY;BYDAY=WE;COUNT=4'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'FREQ=MONTHLY;BYDAY=3WE'],
  ['FREQ=MONTHLY;BYDAY=2TU,4TU', 'FREQ=MONTHLY;BYDAY=2TU,4TU'],
  ['FREQ=MONTHLY', 'FREQ=MONTHLY'],
  [null, null],
])(
  'moving the start from the 2nd Tuesday to the 3rd Wednesday turns %s into %s',
  (rrule, expected) => {
    expect(moveRuleStart(rrule, '2027-03-09', '2027-03-17')).toBe(expected);
  },
);
