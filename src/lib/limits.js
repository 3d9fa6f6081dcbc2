// The API's input limits, in characters.
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 300;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_DESCRIPTION_LENGTH = 5000;

export function formatLengthError(maxLength) {
  return `Keep this to ${maxLength.toLocaleString('en-US')} characters or fewer.`;
}
