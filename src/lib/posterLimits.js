export const MAX_POSTER_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_POSTER_SIZE_PX = 2000;
export const POSTER_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];
