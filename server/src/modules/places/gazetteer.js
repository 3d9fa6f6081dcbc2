import { readFileSync } from 'node:fs';
import { createPlaceKey, normalizePlaceName } from './normalize.js';

function readDataFile(name) {
  return JSON.parse(readFileSync(new URL(`../../../data/${name}.json`, import.meta.url), 'utf8'));
}

export const stateNamesByCode = new Map(readDataFile('states'));

function loadGazetteer() {
  const places = readDataFile('places').map(([city, state, lat, lng, timeZone]) => {
    const normalizedCity = normalizePlaceName(city);
    return { zipCode: null, city, normalizedCity, state, lat, lng, timeZone };
  });
  const zipCodes = readDataFile('zipCodes').map(([zipCode, city, state, lat, lng, timeZone]) => {
    return { zipCode, city, state, lat, lng, timeZone };
  });

  return {
    places,
    zipCodes,
    placesByKey: new Map(
      places.map((place) => [createPlaceKey(place.normalizedCity, place.state), place]),
    ),
    placesByZipCode: new Map(zipCodes.map((place) => [place.zipCode, place])),
  };
}

let gazetteer;

/** `places` is ordered by descending population, and `zipCodes` by code. */
export function getGazetteer() {
  gazetteer ??= loadGazetteer();
  return gazetteer;
}
