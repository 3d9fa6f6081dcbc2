import { describeRule } from './describeRule';

test.each([
  ['FREQ=DAILY;INTERVAL=3;COUNT=5', 'Repeats every 3 days, 5 times'],
  ['FREQ=WEEKLY;BYDAY=TH,MO;UNTIL=20270630', 'Repeats every Monday and Thursday, until Jun 30'],
  ['FREQ=MONTHLY;INTERVAL=1;BYDAY=2TU,4TU', 'Repeats 2nd and 4th Tuesday'],
  [
    'FREQ=MONTHLY;BYDAY=-1FR;BYMONTH=1,2,3,4,5,6,9,10,11,12',
    'Repeats last Friday, except Jul and Aug',
  ],
  ['FREQ=WEEKLY;WKST=SU;BYDAY=TU', 'Repeats every Tuesday'],
  ['FREQ=WEEKLY;WKST=SU;INTERVAL=2;BYDAY=SU,TU', 'Repeats on a custom schedule'],
  ['FREQ=YEARLY', 'Repeats every year'],
  ['FREQ=MONTHLY;BYDAY=1MO,3WE', 'Repeats on a custom schedule'],
  ['FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=-1', 'Repeats on a custom schedule'],
])('%s reads "%s"', (rrule, expected) => {
  expect(describeRule(rrule)).toBe(expected);
});
