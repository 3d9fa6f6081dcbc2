export const ERROR_MESSAGES = {
  TOO_MANY_DRAFTS: 'That’s more than 200 events. Paste them in smaller parts.',
  TOO_MANY_EVENTS: 'That’s more than 2,000 events. Choose a shorter date range.',
  TOO_MANY_OCCURRENCES: 'Together these repeat on more than 20,000 dates. Take fewer at a time.',
  INPUT_TOO_COMPLEX: 'That took too long to read. Try a smaller part.',
  NOT_A_CALENDAR_FILE:
    'That isn’t a calendar file. Choose the .ics file that your calendar exports.',
  FILE_NOT_UTF8:
    'We can’t read that file. If it’s a .zip, unzip it first. If you edited it, save it as UTF-8.',
  FILE_TRUNCATED: 'That file is cut off. Export or download it again.',
};
