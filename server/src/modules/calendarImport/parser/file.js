import ICAL from 'ical.js';
import { createFileError } from './errors.js';

// Accepts a date without VALUE=DATE, as older Apple exports write it.
ICAL.design.strict = false;

const COMPONENT_START_PATTERN = /^(?=BEGIN:V(?:EVENT|TODO|JOURNAL|TIMEZONE)$)/im;
const COMPONENT_END_PATTERN = /^END:V(?:EVENT|TODO|JOURNAL|TIMEZONE)$/im;

function decodeText(bytes) {
  // RFC 5545 folds lines by octets, so a fold can fall inside a character.
  const unfoldedText = Buffer.from(bytes)
    .toString('latin1')
    .replace(/\r\n?/g, '\n')
    .replace(/\n[ \t]/g, '');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(Buffer.from(unfoldedText, 'latin1'));
  } catch {
    throw createFileError('FILE_NOT_UTF8', 'file is not UTF-8 text');
  }
}

function parseComponent(block) {
  const end = block.match(COMPONENT_END_PATTERN);
  try {
    return end && ICAL.Component.fromString(block.slice(0, end.index + end[0].length));
  } catch {
    return null;
  }
}

/**
 * Returns the file's `timeZoneName` and its `blocks`: `{ component, summary }`. Each is parsed
 * alone, and `component` is null for a malformed one, so that it does not take the others with it.
 */
export function readCalendarFile(bytes) {
  const text = decodeText(bytes).replace(/\0|(?<![ \t])[ \t]+$/gm, '');
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) {
    throw createFileError('NOT_A_CALENDAR_FILE', 'file does not start with BEGIN:VCALENDAR');
  }
  if (!/^END:VCALENDAR/im.test(text)) {
    throw createFileError('FILE_TRUNCATED', 'file has no END:VCALENDAR');
  }

  return {
    timeZoneName: text.match(/^X-WR-TIMEZONE[^:\n]*:(.*)/im)?.[1],
    blocks: text
      .split(COMPONENT_START_PATTERN)
      .slice(1)
      .map((block) => ({
        component: parseComponent(block),
        summary: block.match(/^SUMMARY[^:\n]*:(.*)/im)?.[1].replace(/\\(?=[,;])/g, '') ?? '',
      })),
  };
}
