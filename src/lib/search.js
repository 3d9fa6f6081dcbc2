/** Lowercases `text`, and removes the accents and punctuation that people leave out when typing. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[.,#]/g, ' ');
}

export function splitSearchWords(text) {
  return normalizeSearchText(text).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose `getText(item)` contains every word of `query`. */
export function filterBySearch(items, query, getText) {
  const words = splitSearchWords(query);
  if (words.length === 0) return items;

  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
