import {
  findOutgoingSlateEnd,
  formatTerm,
  getNextOfficeTerm,
  getNextSlateTerm,
  isHolderContinuing,
} from './terms';

const today = '2027-03-01';
const FUTURE_INSTALLATION = { termStart: '2027-07-01', termEnd: '2027-12-31', status: 'future' };

function buildOffice(termEnd, isContinuing = false) {
  const installations = termEnd ? [{ termStart: '2027-01-01', termEnd, status: 'current' }] : [];
  return { isContinuing, installations };
}

test('the next slate starts after the end that most terms share', () => {
  const offices = ['2027-12-31', '2027-06-30', '2027-06-30'].map((date) => buildOffice(date));

  expect(getNextSlateTerm({ offices, today })).toEqual({
    termStart: '2027-07-01',
    termEnd: '2027-12-31',
  });
});

test('a first slate starts today', () => {
  expect(getNextSlateTerm({ offices: [buildOffice()], today }).termStart).toBe('2027-03-01');
});

test('a vacancy is filled until the end of the current slate', () => {
  const offices = [buildOffice(), buildOffice('2027-06-30')];

  expect(getNextOfficeTerm({ offices, today }, offices[0])).toEqual({
    termStart: '2027-03-01',
    termEnd: '2027-06-30',
  });
});

test('a vacancy before a scheduled term is filled until that term starts', () => {
  const office = { installations: [FUTURE_INSTALLATION] };

  expect(getNextOfficeTerm({ offices: [office], today }, office)).toEqual({
    termStart: '2027-03-01',
    termEnd: '2027-06-30',
  });
});

test('before the first slate starts, a vacancy takes the dates of that slate', () => {
  const offices = [buildOffice(), { installations: [FUTURE_INSTALLATION] }];

  expect(getNextOfficeTerm({ offices, today }, offices[0])).toEqual({
    termStart: '2027-07-01',
    termEnd: '2027-12-31',
  });
});

test.each([
  ['2027-05-01', '2027-04-30'],
  ['2027-08-01', '2027-06-30'],
])('a slate from %s ends the current one on %s', (termStart, expected) => {
  expect(findOutgoingSlateEnd([buildOffice('2027-06-30')], termStart)).toBe(expected);
});

test('the holder of a continuing office does not continue past their own term', () => {
  expect(isHolderContinuing(buildOffice('2027-06-30', true), '2027-07-01')).toBe(false);
});

test('a term across two years shows both', () => {
  expect(formatTerm({ termStart: '2026-09-01', termEnd: '2027-02-28' })).toBe(
    'Sep 1, 2026 – Feb 28, 2027',
  );
});
