import { extractAddress } from './addresses.js';
import { extractDates, extractPendingValues, pairDateRanges } from './dates.js';
import { findNames } from './names.js';
import { maskNoise } from './noise.js';
import { BREAK_MARK } from './patterns.js';
import { extractRepeat } from './repeats.js';
import { extractTimes } from './times.js';

const EMPTY_FIELDS = { dateRanges: [], times: [], notes: [] };

const removeMarks = (text) => text.replaceAll(BREAK_MARK, ' ').replace(/ +/g, ' ').trim();

function readVenue(labelledText) {
  const { text, address } = extractAddress(extractPendingValues(labelledText).text);
  return {
    venue: text.split(BREAK_MARK)[0].replace(/^(?:at|@) |(?:[ ,(-]| at){1,5}$/gi, ''),
    address,
  };
}

function readFreeText(lineText) {
  const { text: textWithoutRepeat, repeat } = extractRepeat(lineText);
  const { text: textWithoutAddress, address } = extractAddress(maskNoise(textWithoutRepeat));
  const { text: textWithoutDates, mentions } = extractDates(textWithoutAddress);
  const { text: textWithoutTimes, times } = extractTimes(textWithoutDates);
  const { text, isDatePending } = extractPendingValues(textWithoutTimes);
  return {
    ...findNames(text),
    dateRanges: pairDateRanges(text, mentions),
    isDatePending,
    repeat,
    times,
    address,
  };
}

function readScheduleText(text) {
  return { ...readFreeText(text), title: undefined, isProse: false, notes: [] };
}

const READERS_BY_LABEL = {
  title: (text) => ({ title: removeMarks(text) }),
  date: readScheduleText,
  time: readScheduleText,
  end: readScheduleText,
  venue: readVenue,
  address: (text) => ({ address: removeMarks(text) }),
  type: (text) => ({ typeName: text }),
  note: (text, sourceText) => ({
    notes: [removeMarks(sourceText.includes(' | ') ? text : sourceText)],
  }),
  // Events can be public, so a contact's name and number are left out.
  contact: () => ({}),
};

/** Returns the Fragment for a Line: the line with the event fields that it mentions. */
export function readFragment(line) {
  const readFields = READERS_BY_LABEL[line.label] ?? readFreeText;
  return { ...line, ...EMPTY_FIELDS, ...readFields(line.text, line.sourceText) };
}
