/** Alphabetical order, ignoring case and accents: "Bethel No. 7" before "Bethel No. 42". */
export const { compare: compareText } = new Intl.Collator('en-US', {
  numeric: true,
  sensitivity: 'base',
});

/** "1 event", "3 events". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present with commas, as in an accessibility label. */
export function joinPhrases(parts) {
  return parts.filter(Boolean).join(', ');
}

export function formatCity({ city, state }) {
  return `${city}, ${state}`;
}

export function getFirstName(displayName) {
  return displayName.split(/\s+/)[0];
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
