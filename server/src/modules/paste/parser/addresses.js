import { BREAK_MARK, createSource } from './patterns.js';

// These are case-sensitive: capitals tell a street from the words around it.
const PRECEDING_MONTH = createSource`\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\.? (?:\d+\w*,? (?=20))?`;
// In "14 Food Drive", the number is a day.
const HOUSE_NUMBER = createSource`(?<![\w/:.$-]|${PRECEDING_MONTH})(?:\d{1,2}(?! (?:\S+ ){1,3}Drive)|\d{3,5})(?! [AP]\.?M)`;
const STREET_SUFFIX = createSource`St|Street|Ave|Avenue|Rd|Road|Blvd|Boulevard|Dr|Drive|Ln|Lane|Way|Ct
  |Pkwy|Parkway|Hwy|Highway|Pl|Circle`;
const STREET = createSource`(?:(?:[A-Z][\w.']*|\d+(?:st|nd|rd|th)) ){1,3}${STREET_SUFFIX}\b\.?(?: (?:[NS][EW]?|[EW])\b)?`;
const CITY_AND_STATE = createSource`,? (?:[A-Z][a-z.]+,? ){1,3}[A-Z]{2}\b(?: \d{5})?`;
const FINAL_CITY = createSource`, [A-Z][a-z]+(?: [A-Z][a-z]+)?(?=\)|\.?$)`;
const ADDRESS_PATTERN = new RegExp(`${HOUSE_NUMBER} ${STREET}(?:${CITY_AND_STATE}|${FINAL_CITY})?`);

/** Removes a street address, whose numbers would otherwise read as a day or time. */
export function extractAddress(text) {
  return {
    text: text.replace(ADDRESS_PATTERN, BREAK_MARK),
    address: text.match(ADDRESS_PATTERN)?.[0],
  };
}
