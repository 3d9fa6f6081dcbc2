import { BadRequestError } from '../../lib/errors.js';
import { getGazetteer, stateNamesByCode } from './gazetteer.js';
import { createPlaceKey, normalizePlaceName, splitPlaceWords } from './normalize.js';

const MAX_RESULT_COUNT = 8;
const MAX_LOCALITY_WORD_COUNT = 8;
const TRAILING_ZIP_CODE = /(?:^|\D)(\d{5})(?:[-\s]?\d{4})?$/;
const TRAILING_COUNTRY = /[\s,]+(usa?|united states( of america)?)\.?$/i;

const STATES = [...stateNamesByCode].map(([code, name]) => ({
  code,
  spellings: [code.toLowerCase(), normalizePlaceName(name)],
}));

/** Returns the place of the ZIP or ZIP+4 code that ends `text`, or null. */
export function findZipCode(text) {
  const zipCode = text.trim().match(TRAILING_ZIP_CODE)?.[1];
  return getGazetteer().placesByZipCode.get(zipCode) ?? null;
}

export function getZipCode(text) {
  const place = findZipCode(text);
  if (!place) throw new BadRequestError('UNKNOWN_ZIP_CODE', `"${text}" is not a US ZIP code`);
  return place;
}

export function findCity(city, state) {
  return getGazetteer().placesByKey.get(createPlaceKey(normalizePlaceName(city), state)) ?? null;
}

/** Returns each way to divide `words` into a head and a non-empty tail, longest tail first. */
function listWordSplits(words) {
  return words.map((_, index) => ({
    head: words.slice(0, index),
    tail: words.slice(index).join(' '),
  }));
}

function findTrailingCity(words) {
  for (const { head, tail } of listWordSplits(words)) {
    const state = STATES.find(({ spellings }) => spellings.includes(tail));
    if (!state) continue;

    const place = listWordSplits(head)
      .map((split) => findCity(split.tail, state.code))
      .find(Boolean);
    if (place) return place;
  }
  return null;
}

/** Returns the ZIP code or city that ends a free-form address, or null. */
export function geocodeAddress(address) {
  const text = address.trim().replace(TRAILING_COUNTRY, '');
  return findZipCode(text) ?? findTrailingCity(splitPlaceWords(text));
}

/** Returns the city that ends `address`, with city-level coordinates and the address's time zone. */
export function getAddressCity(address) {
  const place = geocodeAddress(address);
  if (!place) {
    throw new BadRequestError(
      'UNKNOWN_PLACE',
      'address does not end in a US city and state or a ZIP code',
    );
  }
  const { city, state, lat, lng } = findCity(place.city, place.state) ?? place;
  return { city, state, lat, lng, timeZone: place.timeZone };
}

/** Matches a whole city name followed by the start of a state's code or name. */
function searchByCityAndState(words) {
  return listWordSplits(words).flatMap(({ head, tail }) =>
    STATES.filter(({ spellings }) => spellings.some((spelling) => spelling.startsWith(tail)))
      .map(({ code }) => findCity(head.join(' '), code))
      .filter(Boolean),
  );
}

function takeMatches(places, isMatch) {
  const matches = [];
  for (const place of places) {
    if (isMatch(place)) matches.push(place);
    if (matches.length === MAX_RESULT_COUNT) break;
  }
  return matches;
}

/** Completes a partly typed city or "city, state". */
export function searchCities(query) {
  const words = splitPlaceWords(query);
  if (words.length === 0 || words.length > MAX_LOCALITY_WORD_COUNT) return [];

  const prefix = words.join(' ');
  const matches = new Set([
    ...takeMatches(getGazetteer().places, (place) => place.normalizedCity.startsWith(prefix)),
    ...searchByCityAndState(words),
  ]);
  return [...matches].slice(0, MAX_RESULT_COUNT);
}

/** Completes a partly typed city, "city, state" or ZIP code. */
export function searchPlaces(query) {
  if (/^\d{1,4}$/.test(query)) {
    return takeMatches(getGazetteer().zipCodes, (place) => place.zipCode.startsWith(query));
  }

  const matches = new Set([geocodeAddress(query), ...searchCities(query)]);
  return [...matches].filter(Boolean).slice(0, MAX_RESULT_COUNT);
}
