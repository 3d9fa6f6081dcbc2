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

/** Like filterBySearch, for a long list of immutable items: each text is normalized only once. */
export function createSearchFilter(getText) {
  const textsByItem = new WeakMap();

  function getNormalizedText(item) {
    if (!textsByItem.has(item)) textsByItem.set(item, normalizeSearchText(getText(item)));
    return textsByItem.get(item);
  }

  return function filterItems(items, query) {
    const words = splitSearchWords(query);
    if (words.length === 0) return items;
    return items.filter((item) => words.every((word) => getNormalizedText(item).includes(word)));
  };
}

/** Keeps the objects whose `getText(item)` contains every word of `query`. */
export function filterBySearch(items, query, getText) {
  return createSearchFilter(getText)(items, query);
}
