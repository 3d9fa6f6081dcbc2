// Values that a schema should refuse, and extreme ones that it accepts and hands to the handler.

const UNKNOWN_ID = '7f1c1b9e-5a0d-4c56-9d1e-3b8a6f2e4c70';
const NIL_ID = '00000000-0000-0000-0000-000000000000';

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const CURSOR_KEYS = [
  null,
  UNKNOWN_ID,
  ['a\0', UNKNOWN_ID],
  ['2027-02-30', UNKNOWN_ID],
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ['9999-12-31T23:59:59Z', UNKNOWN_ID],
  [`2027-01-01T00:00:00.${'1'.repeat(200)}Z`, UNKNOWN_ID],
  ['2027-01-01T00:00:00Z', Number.MAX_SAFE_INTEGER],
];

const TIMES = ['24:00', '00:00'];

const VALUES_BY_NAME = {
  cursor: CURSOR_KEYS.map(encodeCursor),
  startTime: TIMES,
  endTime: TIMES,
  timeZone: ['Mars/Olympus', 'us/pacific', 'Pacific/Kiritimati'],
  posterUrl: [`/v1/posters/${UNKNOWN_ID}`],
  rrule: [
    'FREQ=SECONDLY',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=WEEKLY;UNTIL=20270230',
    'FREQ=YEARLY;UNTIL=99991231T235959Z',
    'FREQ=MONTHLY;BYDAY=99MO',
  ],
};

const VALUES_BY_FORMAT = {
  uuid: [UNKNOWN_ID, NIL_ID],
  date: ['2027-02-30', '0000-01-01', '9999-12-31', '1900-01-01', '2199-12-31'],
  'date-time': [
    '2027-02-30T00:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
  ],
};

function listStrings({ format, enum: choices = [], maxLength = 10_000 }) {
  if (format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[format];
  return [
    ...choices,
    '',
    '\ud800',
    `'"\\%_<{$1`,
    'x'.repeat(maxLength),
    'x'.repeat(maxLength + 1),
    '🎉'.repeat(maxLength),
  ];
}

const listNumbers = ({ maximum = 1e308 }) => [-1, 0, 1.5, 2 ** 31, maximum, maximum + 1];

function listArrays({ maxItems = 1000 }, [item]) {
  return [[], [item, item], Array(maxItems + 1).fill(item)];
}

const VALUE_LISTERS = {
  string: listStrings,
  integer: listNumbers,
  number: listNumbers,
  boolean: () => [true, false],
  array: listArrays,
  object: () => [[], { 'a\0': 'a' }],
};

/** `undefined` stands for a missing field. */
export function listBadValues(name, schema, validValue) {
  return [
    undefined,
    null,
    7,
    {},
    'a\0b',
    ...(VALUE_LISTERS[schema.type]?.(schema, validValue) ?? []),
    ...(VALUES_BY_NAME[name] ?? []),
  ];
}

function createUpload(content) {
  const body = new FormData();
  body.append('file', content);
  return body;
}

export function listBadUploads() {
  const contents = ['', '\0', '%PDF-', 'BEGIN:VCALENDAR\0', Buffer.alloc(11 * 1024 * 1024)];
  const files = contents.map((content) => new Blob([content]));
  return [undefined, {}, new FormData(), ...['text', ...files].map(createUpload)];
}
