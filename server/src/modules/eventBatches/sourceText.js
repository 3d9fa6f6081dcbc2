const MAX_SOURCE_TEXT_LENGTH = 600;

/** Shortens `text` to `maxLength` characters, the last of which is an ellipsis. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function truncateSourceText(text) {
  return truncateText(text, MAX_SOURCE_TEXT_LENGTH);
}
