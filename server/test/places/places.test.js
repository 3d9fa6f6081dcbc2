import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestAddresses } from '../../src/modules/places/addressSuggestions.js';
import { geocodeAddress, searchPlaces } from '../../src/modules/places/service.js';

const formatPlace = (place) => place && `${place.city}, ${place.state}`;

for (const [query, expected] of [
  ['st louis', 'St. Louis, MO'],
  ['Saint Louis, MO', 'St. Louis, MO'],
  ['63101-1234', 'Saint Louis, MO'],
  ['cedar fa', 'Cedar Falls, IA'],
  ['Springfield, Ill', 'Springfield, IL'],
  ['portland maine', 'Portland, ME'],
  ['Washington, D.C.', 'Washington, DC'],
  ['O’Fallon MO', "O'Fallon, MO"],
  ['canon city', 'Cañon City, CO'],
  ['02134', 'Allston, MA'],
]) {
  test(`searchPlaces ranks ${expected} first for "${query}"`, () => {
    assert.equal(formatPlace(searchPlaces(query)[0]), expected);
  });
}

test('searchPlaces returns nothing for an unassigned ZIP code', () => {
  assert.deepEqual(searchPlaces('00000'), []);
});

test('a ZIP code carries its own time zone within a state of two zones', () => {
  assert.equal(searchPlaces('79901')[0].timeZone, 'America/Denver');
});

for (const [address, expected] of [
  ['410 Alder St, Cedar Falls, IA', 'Cedar Falls, IA'],
  ['410 alder st cedar falls iowa, USA', 'Cedar Falls, IA'],
  ['1 Capitol St, Charleston, West Virginia', 'Charleston, WV'],
  ['12 Elm St, West Des Moines, IA', 'West Des Moines, IA'],
  ['12 Elm St 50613', 'Cedar Falls, IA'],
  ['10001 Main St', null],
  ['Behind the school', null],
]) {
  test(`geocodeAddress resolves "${address}" to ${expected}`, () => {
    assert.equal(formatPlace(geocodeAddress(address)), expected);
  });
}

for (const [address, expected] of [
  ['st louis', 'St. Louis, MO'],
  ['Saint Louis, MO', 'St. Louis, MO'],
  ['63101-1234', 'Saint Louis, MO 63101'],
  ['410 Alder St, cedar f', '410 Alder St, Cedar Falls, IA'],
  ['410 alder st cedar fa', '410 alder st, Cedar Falls, IA'],
  ['12 Elm St 50613', '12 Elm St, Cedar Falls, IA 50613'],
  ['Hall, 1 Main St, St. Louis MO 63101', 'Hall, 1 Main St, Saint Louis, MO 63101'],
  ['410 Alder St', undefined],
  ['410', undefined],
]) {
  test(`suggestAddresses completes "${address}" as ${expected}`, () => {
    assert.equal(suggestAddresses(address)[0]?.address, expected);
  });
}
