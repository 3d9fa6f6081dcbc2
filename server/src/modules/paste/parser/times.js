import {
  createGlobalPattern,
  createPattern,
  createSource,
  DATE_MARK,
  MARKS,
  MERIDIEM,
  RANGE_WORD,
  TIME_MARK,
} from './patterns.js';

const CLOCK = createSource`(?:12(?::00)? ?)?(?:noon|midnight)\b
  |(?:2[0-3]|[01]?\d)(?:[:.]?[0-5]\d(?::\d\d)?)?(?!\d)(?: ?o'?clock)?
  (?:${MERIDIEM}| in the (?:morning|afternoon|evening)| at night| ?h(?:ou)?rs\b)?(?:-?ish)?(?![a-z\d/%])`;
const ZONE = createSource`[ecmp][sd]?t\b|(?:eastern|central|mountain|pacific)(?: time\b|(?! ?[a-z]))`;
const TIME_PATTERN = createGlobalPattern`(?<lead>(?:\b(?:at|from|between|around|about|until|till?|by)|@) ?)?(?<![\w:/])
  (?<start>${CLOCK})(?: ?(?<separator>${RANGE_WORD}|\||(?<=between .{1,12})and) ?(?<end>${CLOCK}))?(?: \(?(?<zone>${ZONE})\)?)?`;

const CERTAIN_CLOCK_PATTERN = /:|noon|night|clock|ish|\d ?[ap]|in the|^0\d{3}|^\d{4} ?h/i;
const TIME_FOLLOWER_PATTERN = createPattern`^ ?(?:$|[^\w ]|(?:at|in|on|for|and|to|so|sharp|with|w|if|bring|lol|but|then)\b)`;
const SCHEDULE_PRECEDES_PATTERN = createPattern`(?:^|[${MARKS}])[ ,|(:-]*$`;
const END_CUE_PATTERN = createPattern`\b(?:until|till?|(?:end(?:s|ing)?|done|over|finish(?:es|ed)?|wraps? up|pick-? ?up(?: is)?
  |return(?:s|ing)?|back|home)(?: ${DATE_MARK})?(?: at| by| around)?) ?$|${TIME_MARK}[ ,${DATE_MARK}]*(?:on ${DATE_MARK} )?(?:${RANGE_WORD}|\|)[ ,|${DATE_MARK}]*(?:at|@)? ?$`;
const ARRIVAL_CUE_PATTERN =
  /\b(?:doors?|set-? ?up|arrive|check-? ?in|line-? ?up|registration|call time)\b[a-z ]*$/i;
const CUE_LENGTH = 30;

/** A number without a colon or AM/PM is a time only where the words around it say so. */
function isTime({ lead, start, end }, textBefore, textAfter) {
  if (CERTAIN_CLOCK_PATTERN.test(start) || CERTAIN_CLOCK_PATTERN.test(end ?? '')) return true;

  const followsSchedule = SCHEDULE_PRECEDES_PATTERN.test(textBefore);
  if (/^1\d[0-5][05]$/.test(start) && (followsSchedule || lead)) return true;
  const isClockNumber = [start, end ?? start].every((text) =>
    /^(?:1[0-2]|[1-9])(?:\.?[0-5][05])?$/.test(text),
  );
  if (!isClockNumber) return false;

  const isDelimited = TIME_FOLLOWER_PATTERN.test(textAfter);
  if (end) return isDelimited || followsSchedule || Boolean(lead);
  if (lead) return isDelimited || (followsSchedule && /^ [a-z]/.test(textAfter));
  return isDelimited && followsSchedule && !(textBefore === '(' && textAfter.length > 1);
}

/** Replaces each time with TIME_MARK, and returns `times`: `{ start?, end?, zone? }` as written. */
export function extractTimes(text) {
  const mentions = [];
  const markedText = text.replace(TIME_PATTERN, (match, ...rest) => {
    const [offset, , groups] = rest.slice(-3);
    const textBefore = text.slice(Math.max(0, offset - CUE_LENGTH), offset);
    const textAfter = text.slice(offset + match.length, offset + match.length + CUE_LENGTH);
    if (!isTime(groups, textBefore, textAfter)) return match;
    mentions.push(groups);
    // "until" also joins the dates in "8pm 3/26 until 8am 3/27".
    return /til/i.test(groups.lead ?? '') ? `until ${TIME_MARK}` : TIME_MARK;
  });

  const gaps = markedText.split(TIME_MARK);
  const times = [];
  mentions.forEach(({ lead = '', start, end, zone }, index) => {
    const cue = `${index > 0 ? TIME_MARK : ''}${gaps[index]}${lead}`.slice(-CUE_LENGTH);
    const isEnd = !end && END_CUE_PATTERN.test(cue) && (times.length > 0 || !/pick/i.test(cue));
    if (!isEnd) times.push({ start, end, zone, isArrivalTime: ARRIVAL_CUE_PATTERN.test(cue) });
    else if (times.length > 0) times.at(-1).end ??= start;
    else times.push({ end: start });
  });
  return { text: markedText, times };
}
