export const MAX_PASTED_TEXT_LENGTH = 50_000;
export const MAX_PASTED_DRAFT_COUNT = 200;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_OCCURRENCE_COUNT = 20_000;
export const MAX_BATCH_EVENT_COUNT = 2000;
// The drafts of a file at the limit, with the overhead of JSON.
export const MAX_BATCH_BYTE_COUNT = 2 * MAX_IMPORT_BYTE_COUNT;
