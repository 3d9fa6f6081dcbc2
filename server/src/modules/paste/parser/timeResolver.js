const HALF_DAY_MINUTES = 12 * 60;
const DAY_MINUTES = 24 * 60;

const MORNING_PATTERN = /morning|breakfast|pancake|sunrise/i;
const EVENING_PATTERN = /night|nite|evening|dinner|supper|dance|movie|bonfire|lock-?in|party/i;
const ZONES_BY_INITIAL = {
  E: 'America/New_York',
  C: 'America/Chicago',
  M: 'America/Denver',
  P: 'America/Los_Angeles',
};

/** Returns `{ minutes, isCertain }`. An uncertain clock has its AM value. */
function parseClock(text) {
  if (/midnight/i.test(text)) return { minutes: 0, isCertain: true };
  if (/(?<!after)noon/i.test(text)) return { minutes: HALF_DAY_MINUTES, isCertain: true };

  const [, hourText, minuteText = '0'] = text.match(/^(\d\d??)(?:[:.]?(\d\d))?(?!\d)/);
  const hour = Number(hourText);
  const isPm = hour > 12 || /[\dk] ?p|afternoon|evening|night/i.test(text);
  const isAm = hourText.startsWith('0') || /[\dk] ?a(?!t)|morning/i.test(text);
  const minutes = (hour % 12) * 60 + Number(minuteText) + (isPm ? HALF_DAY_MINUTES : 0);
  return { minutes, isCertain: isPm || isAm };
}

/** Without a hint in `contextText`, 8 to 11 are in the morning. */
function guessMinutes(minutes, contextText) {
  const hour = Math.floor(minutes / 60);
  const isMorning = MORNING_PATTERN.test(contextText)
    ? hour >= 5
    : hour >= 8 && !EVENING_PATTERN.test(contextText);
  return isMorning ? minutes : minutes + HALF_DAY_MINUTES;
}

/** Returns the shortest positive duration between two clocks when AM and PM are ignored. */
function getShortestDuration(start, end) {
  return (end.minutes - start.minutes + DAY_MINUTES) % HALF_DAY_MINUTES || HALF_DAY_MINUTES;
}

function formatMinutes(minutes) {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

function resolveStartMinutes(start, end, contextText) {
  if (start.isCertain) return start.minutes;
  if (end?.isCertain) return end.minutes - getShortestDuration(start, end);
  return guessMinutes(start.minutes, contextText);
}

/** Returns `{ startTime, endTime, isMeridiemGuessed }` for clock texts such as "11" and "1pm". */
export function resolveTimes({ start: startText, end: endText }, contextText) {
  if (!startText) return { startTime: null, endTime: null, isMeridiemGuessed: false };

  const start = parseClock(startText);
  const end = endText ? parseClock(endText) : null;
  const startMinutes = resolveStartMinutes(start, end, contextText);
  return {
    startTime: formatMinutes(startMinutes),
    endTime:
      end &&
      formatMinutes(end.isCertain ? end.minutes : startMinutes + getShortestDuration(start, end)),
    isMeridiemGuessed: !start.isCertain && !end?.isCertain,
  };
}

/** Returns the zone that "ET" or "Pacific" names. In Arizona, "MST" is the calendar's own zone. */
export function resolveTimeZone(zoneText, calendarTimeZone) {
  if (!zoneText) return calendarTimeZone;
  const timeZone = ZONES_BY_INITIAL[zoneText[0].toUpperCase()];
  const isArizona = calendarTimeZone === 'America/Phoenix' && timeZone === ZONES_BY_INITIAL.M;
  return isArizona ? calendarTimeZone : timeZone;
}
