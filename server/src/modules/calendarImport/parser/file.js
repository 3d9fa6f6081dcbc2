import ICAL from 'ical.js';
import { createFileError } from '../../../lib/uploads.js';

// Accepts a date without VALUE=DATE, as older Apple exports write it.
ICAL.design.strict = false;

const COMPONENT_START_PATTERN = /^(?=begin:v(?:event|todo|journal|timezone)$)/im;
const COMPONENT_END_PATTERN = /^end:v(?:event|todo|journal|timezone)$/im;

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

/** Parses one block alone, so that a malformed entry does not take the others with it. */
export function parseBlock({ text }) {
  const end = text.match(COMPONENT_END_PATTERN);
  return ICAL.Component.fromString(end ? text.slice(0, end.index + end[0].length) : text);
}

/** Reads what grouping and range selection need, which is much faster than parsing the block. */
function createBlock(text) {
  const ownText = text.replace(/^BEGIN:VALARM$[^]*^END:VALARM$/im, '');
  const findValue = (pattern) => ownText.match(pattern)?.[1].replace(/\\(?=[,;])/g, '');
  return {
    text,
    name: findValue(/^BEGIN:(\w+)/i).toUpperCase(),
    uid: findValue(/^UID[^:\n]*:(.+)/im),
    tzid: findValue(/^TZID:(.+)/im),
    summary: findValue(/^SUMMARY[^:\n]*:(.*)/im) ?? '',
    startDate: findValue(/^DTSTART.*:(\d{8})/im)?.replace(/(\d{4})(\d\d)/, '$1-$2-'),
    isRecurring: /^(?:RRULE|RDATE)\b/im.test(ownText),
  };
}

/** Returns the file's `timeZoneName`, and a block for each of its components. */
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
    blocks: text.split(COMPONENT_START_PATTERN).slice(1).map(createBlock),
  };
}
