const RECOVERY_CODE_LENGTH = 10;

export const ONE_TIME_FORMAT = {
  pattern: /^\d{6}$/,
  message: 'Enter all 6 digits.',
  inputMode: 'numeric',
};

export const SECOND_STEP_FORMAT = {
  pattern: /^(\d{6}|[A-Z\d]{10})$/,
  message: 'Enter 6 digits, or a 10-character recovery code.',
  inputMode: 'text',
};

export function normalizeCode(text) {
  return text.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** Messaging apps copy a whole message. Returns the one-time code in one, or else `text`. */
export function extractPastedCode(text) {
  if (normalizeCode(text).length <= RECOVERY_CODE_LENGTH) return text;
  return text.match(/\b\d{6}\b/)?.[0] ?? text;
}
