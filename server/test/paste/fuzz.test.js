import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewDraftSchema } from '../../src/modules/eventBatches/schemas.js';
import { parsePastedText } from '../../src/modules/paste/parser/index.js';
import { normalizeRule } from '../../src/modules/recurrence/rules.js';

const SEED = 20270301;
const TEXT_COUNT = Number(process.env.FUZZ_TEXT_COUNT ?? 3000);
const MAX_TOKEN_COUNT = 30;
const REFERENCE_DATES = ['1900-01-01', '2027-03-01', '2028-02-29', '2199-12-31'];
const SEPARATORS = [
  ' ',
  ' ',
  ' ',
  ' ',
  '',
  ', ',
  '-',
  ' - ',
  '\n',
  '\n\n',
  '\t',
  ';',
  ',',
  '|',
  '. ',
  ': ',
];
const TOKENS = [
  ...`March Feb Dec may sept 0 1 7 12 13 29 31 99 2027 9999 '27 1st 5th 31st 3/4 13/13 0/0 2/29 1/1/0001
    12/31/2199 2027-02-30 4.10 7pm 12am 0am 23:59 24:00 1830 noon midnight seven o'clock ET Sat Mondays Friday
    tonight tomorrow this next last every other daily weekly month weeks for through until from to at in on
    the of and & @ by except TBD Dance Meeting Hall Room Date Event Time When: Where: Ends: What: is we no
    cancelled $5 555-0100 " ( ) [ * \\ 📍 🎉 constructor __proto__ ſun İ`.split(/\s+/),
  'Date\tEvent\tEnd\n',
  'date,title,time\n',
  '12 Main St',
  '\0',
  '\uD83D',
  '\uE000',
];

const draftSchema = previewDraftSchema.omit({
  sourceKey: true,
  visibility: true,
  duplicateTitle: true,
});

/** A Lehmer generator, so that every run sees the same texts. */
function createRandomIndex(seed) {
  let state = seed;
  return (length) => {
    state = (state * 48271) % 2147483647;
    return state % length;
  };
}

test('random text gives valid drafts and no exception', () => {
  const getIndex = createRandomIndex(SEED);
  const pickItem = (items) => items[getIndex(items.length)];

  for (let index = 0; index < TEXT_COUNT; index += 1) {
    const length = 1 + getIndex(MAX_TOKEN_COUNT);
    const text = Array.from({ length }, () => pickItem(TOKENS) + pickItem(SEPARATORS)).join('');
    const input = { text, referenceDate: pickItem(REFERENCE_DATES), timeZone: 'America/Chicago' };

    assert.doesNotThrow(() => {
      for (const draft of parsePastedText(input).drafts) {
        draftSchema.parse(draft);
        assert.doesNotMatch(JSON.stringify(draft), /\p{Co}|\\u0000|\\ud[89a-f]/u);
        if (draft.rrule) normalizeRule(draft);
      }
    }, JSON.stringify(input));
  }
});
