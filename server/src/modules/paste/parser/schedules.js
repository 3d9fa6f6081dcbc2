import { addDays } from '../../../lib/time.js';
import { resolveDateRange } from './dateResolver.js';
import { resolveRepeat } from './repeats.js';
import { resolveTimes, resolveTimeZone } from './timeResolver.js';

const NO_DATES = { startDate: null, endDate: null, warnings: [] };

/** Picks the event's own time over one for the doors or the set-up. */
function findTimeTexts({ anchor, fragments, defaults }, rangeIndex) {
  const hasTimePerDate =
    anchor.dateRanges.length > 1 && anchor.times.length === anchor.dateRanges.length;
  if (hasTimePerDate) return anchor.times[rangeIndex];

  const times = [anchor, ...fragments, ...defaults]
    .filter(({ label }) => label !== 'end')
    .flatMap((fragment) => fragment.times);
  const time =
    times.find(({ start, isArrivalTime }) => start && !isArrivalTime) ??
    times.find(({ start }) => start);
  const labelledEnd = fragments.find(({ label }) => label === 'end')?.times[0]?.start;
  return { ...time, end: time?.end ?? labelledEnd ?? times.find(({ start }) => !start)?.end };
}

function resolveSeriesDates({ fragments }, repeat, context) {
  const ranges = fragments.flatMap(({ dateRanges, label }) =>
    dateRanges.map((range) => (label === 'end' ? { ...range, role: 'until' } : range)),
  );
  const [from, until] = ['from', 'until']
    .map((role) => ranges.find((range) => range.role === role))
    .map((range) => (range ? resolveDateRange(range, context) : NO_DATES));
  const fromDate = from.startDate ?? context.referenceDate;
  return { ...NO_DATES, ...resolveRepeat(repeat, fromDate, until.startDate ?? from.endDate) };
}

function listDates(entry, context) {
  const { anchor, fragments } = entry;
  const repeat = fragments.find((fragment) => fragment.repeat)?.repeat;
  if (repeat) return [resolveSeriesDates(entry, repeat, context)];
  if (anchor.dateRanges.length === 0) return [NO_DATES];

  const labelledEnd = fragments.find(({ label }) => label === 'end')?.dateRanges[0]?.start;
  const { dateRanges, weekStartText } = anchor;
  return dateRanges.map((range) =>
    resolveDateRange({ end: labelledEnd, ...range }, { ...context, weekStartText }),
  );
}

/** Lists the schedule fields and warnings of an Entry, once for each date that it names. */
export function listSchedules(entry, context) {
  const entryText = [entry.titleFragment?.title, entry.anchor.text].join(' ');
  const isAllDayStated = entry.fragments.some(({ text }) => /\ball[- ]day\b/i.test(text));

  return listDates(entry, context).map(
    ({ startDate, endDate, rrule = null, warnings }, rangeIndex) => {
      const timeTexts = findTimeTexts(entry, rangeIndex);
      const { startTime, endTime, isMeridiemGuessed } = resolveTimes(timeTexts, entryText);
      const isOvernight =
        startDate && endTime && endTime < startTime && (endDate ?? startDate) === startDate;
      const isTimeMissing = !startTime && !endDate && !isAllDayStated;
      return {
        allDay: !startTime,
        startDate,
        startTime,
        endDate: isOvernight ? addDays(startDate, 1) : endDate,
        endTime,
        timeZone: resolveTimeZone(timeTexts.zone, context.timeZone),
        rrule,
        warnings: [
          ...warnings,
          isMeridiemGuessed && 'MERIDIEM_GUESSED',
          isTimeMissing && 'TIME_NOT_FOUND',
          (endDate ?? startDate) < context.referenceDate && 'IN_PAST',
        ].filter(Boolean),
      };
    },
  );
}
