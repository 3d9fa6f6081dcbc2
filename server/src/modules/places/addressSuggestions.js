import { normalizePlaceName, splitPlaceWords } from './normalize.js';
import { findZipCode, searchCities, searchPlaces } from './service.js';

const TRAILING_ZIP_CODE_TEXT = /\d{5}(?:[-\s]?\d{4})?$/;
const PARTIAL_ZIP_CODE = /^\d{1,4}$/;

const trimSeparators = (text) => text.replace(/^[\s,]+|[\s,]+$/g, '');

function splitAddressAt(address, index) {
  return {
    street: trimSeparators(address.slice(0, index)),
    locality: trimSeparators(address.slice(index)),
  };
}

/**
 * Lists the ways to read `address` as a street and a locality, likeliest first. Without a comma
 * before it, a locality needs two words, or the "St" of a street would start a city's name.
 */
function listAddressSplits(address) {
  const listSplitsAt = (separator) =>
    [...address.matchAll(separator)].map(({ index }) => splitAddressAt(address, index));
  return [
    splitAddressAt(address, 0),
    ...listSplitsAt(/[,\n]/g),
    ...listSplitsAt(/\s+/g).filter(({ locality }) => splitPlaceWords(locality).length > 1),
  ];
}

function createSuggestion(street, place) {
  const locality = `${place.city}, ${place.state} ${place.zipCode ?? ''}`.trim();
  return { locality, address: street ? `${street}, ${locality}` : locality, place };
}

/** Removes the ZIP code of `place` from `address`, with the city and state before it. */
function getStreetBeforeZipCode(address, place) {
  const text = trimSeparators(address.replace(TRAILING_ZIP_CODE_TEXT, ''));
  const isLocality = ({ locality }) =>
    [place.city, place.state].map(normalizePlaceName).includes(normalizePlaceName(locality)) ||
    searchCities(locality).some(
      ({ normalizedCity, state }) =>
        state === place.state && normalizePlaceName(locality).startsWith(`${normalizedCity} `),
    );
  return listAddressSplits(text).find(isLocality)?.street ?? text;
}

/** Completes the city, state and ZIP code that end `address`, and keeps the street as typed. */
export function suggestAddresses(address) {
  const zipCodePlace = findZipCode(address);
  if (zipCodePlace) {
    return [createSuggestion(getStreetBeforeZipCode(address, zipCodePlace), zipCodePlace)];
  }

  for (const { street, locality } of listAddressSplits(address)) {
    // Digits without a street before them are a house number.
    const isZipCodePrefix = street !== '' && PARTIAL_ZIP_CODE.test(locality);
    const places = isZipCodePrefix ? searchPlaces(locality) : searchCities(locality);
    if (places.length > 0) return places.map((place) => createSuggestion(street, place));
  }
  return [];
}
