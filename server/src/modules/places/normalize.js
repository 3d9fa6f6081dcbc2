const ABBREVIATIONS = { saint: 'st', sainte: 'ste', fort: 'ft', mount: 'mt' };

/** Splits a place name into lowercase words without accents, so that spellings compare equal. */
export function splitPlaceWords(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2')
    .replace(/\b(mc|o) (?=[a-z]{3})/g, '$1')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .map((word) => (Object.hasOwn(ABBREVIATIONS, word) ? ABBREVIATIONS[word] : word));
}

export function normalizePlaceName(text) {
  return splitPlaceWords(text).join(' ');
}

export function createPlaceKey(normalizedCity, state) {
  return `${normalizedCity}|${state}`;
}
