import { createSinglePage } from '../../lib/pagination.js';
import { normalizePlaceName, splitPlaceWords } from '../places/normalize.js';
import { geocodeAddress } from '../places/service.js';
import { listOrganizationCalendars } from './repository.js';

const MAX_RESULT_COUNT = 3;
const GENERIC_WORDS = new Set(
  'assembly bethel chapter daughters demolay for girls jobs no number of order rainbow the'.split(
    ' ',
  ),
);

function listDistinctiveWords(name) {
  return splitPlaceWords(name).filter((word) => !GENERIC_WORDS.has(word));
}

/** True if every distinctive word of one name is in the other: "Bethel #42", "Bethel No. 42". */
function areNamesSimilar(...names) {
  const [shorter, longer] = names.map(listDistinctiveWords).sort((a, b) => a.length - b.length);
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

/**
 * Lists the organization's calendars that have a similar name or are in the address's city. Once
 * the address names a state, other states are left out, because unit numbers repeat between them.
 */
export async function listSimilarCalendars(client, { organization, name, address }) {
  const place = geocodeAddress(address);
  const calendars = await listOrganizationCalendars(client, { organization, state: place?.state });
  const isInCity = ({ city }) => normalizePlaceName(city) === normalizePlaceName(place.city);

  const matches = new Set([
    ...calendars.filter((calendar) => areNamesSimilar(calendar.name, name)),
    ...(place ? calendars.filter(isInCity) : []),
  ]);
  return createSinglePage([...matches].slice(0, MAX_RESULT_COUNT));
}
