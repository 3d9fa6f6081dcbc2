export const MAX_PASTED_TEXT_LENGTH = 50_000;

export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;
