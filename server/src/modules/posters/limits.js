export const MAX_POSTER_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_POSTER_PIXEL_COUNT = 50_000_000;
export const FULL_SIZE_PX = 2000;
export const MAX_DAILY_UPLOAD_COUNT = 100;
export const RETENTION_DAY_COUNT = 90;
