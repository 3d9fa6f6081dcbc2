import { normalizeRule } from '../../recurrence/rules.js';
import { ruleSchema } from '../../recurrence/schemas.js';
import { EntryError } from './errors.js';
import {
  addDuration,
  convertToZone,
  createSchedule,
  listWallClocks,
  moveSchedule,
  parseWallClock,
  readSchedule,
} from './schedules.js';
import { readText, readTextFields } from './textFields.js';

// With one value each, these parts still produce one date a day.
const SINGLE_TIME_PART_PATTERN = /;BY(?:HOUR|MINUTE|SECOND)=\d+(?=;|$)/g;
const IGNORED_PART_PATTERN = /;(?:X-[\w-]*)?=[^;]*/g;

function readRuleText(component) {
  const rules = new Set(
    component.getAllProperties('rrule').map((property) =>
      property
        .toICALString()
        .replace(/^[^:]*:/, ';')
        .replace(IGNORED_PART_PATTERN, ''),
    ),
  );
  if (rules.size > 1 || component.hasProperty('exrule')) {
    throw new EntryError('INVALID_RULE', 'Entry has an EXRULE or several RRULE values');
  }
  return [...rules][0];
}

function applyRuleTime(schedule, ruleText) {
  if (schedule.allDay || !/BYHOUR|BYMINUTE/.test(ruleText)) return schedule;
  const time = ['BYHOUR', 'BYMINUTE']
    .map(
      (name, index) =>
        ruleText.match(`${name}=(\\d+)`)?.[1] ?? schedule.startTime.split(':')[index],
    )
    .map((value) => value.padStart(2, '0'))
    .join(':');
  return moveSchedule(schedule, { date: schedule.startDate, time, timeZone: schedule.timeZone });
}

function readRuleAndSchedule(component, context) {
  const ruleText = readRuleText(component);
  const firstSchedule = readSchedule(component, context);
  if (!ruleText) return { schedule: firstSchedule, rrule: null };

  const schedule = applyRuleTime(firstSchedule, ruleText);
  const rrule = ruleText
    .replace(SINGLE_TIME_PART_PATTERN, '')
    .replace(/HOURLY(.*;INTERVAL=)(\d+)/, (match, parts, hourCount) =>
      hourCount % 24 ? match : `DAILY${parts}${hourCount / 24}`,
    );
  return { schedule, rrule: ruleSchema.parse(normalizeRule({ ...schedule, rrule })) };
}

function listAddedSchedules(component, schedule, context) {
  return component.getAllProperties('rdate').flatMap((property) => {
    const [, { tzid }, valueType, ...values] = property.toJSON();
    const parseValue = (text) => parseWallClock(text, tzid, context);
    if (valueType !== 'period')
      return values.map((text) => moveSchedule(schedule, parseValue(text)));

    return values.map(([startText, endText]) => {
      const start = convertToZone(parseValue(startText), schedule.timeZone);
      return createSchedule(
        start,
        endText.includes('P') ? addDuration(start, endText) : parseValue(endText),
      );
    });
  });
}

/** Reads a VEVENT into an Entry. Attendees, the organizer and alarms are never read. */
export function readEntry(component, context) {
  if (component.getFirstProperty('recurrence-id')?.getParameter('range')) {
    throw new EntryError('INVALID_RULE', 'RECURRENCE-ID has a RANGE parameter');
  }
  const { schedule, rrule } = readRuleAndSchedule(component, context);
  const { fields, isTruncated } = readTextFields(component);
  const entryContext = { ...context, floatingZone: schedule.timeZone };
  return {
    uid:
      readText(component, 'uid') || `${fields.title}/${schedule.startDate}/${schedule.startTime}`,
    sequence: Number(readText(component, 'sequence')) || 0,
    fields,
    isTruncated,
    isCancelled: /^cancelled$/i.test(readText(component, 'status')),
    // RFC 5545 treats an unknown CLASS as PRIVATE.
    isPrivate: !/^(?:public)?$/i.test(readText(component, 'class')),
    schedule,
    rrule,
    recurrenceId: listWallClocks(component, 'recurrence-id', entryContext)[0],
    exclusions: listWallClocks(component, 'exdate', entryContext),
    addedSchedules: listAddedSchedules(component, schedule, entryContext),
  };
}
