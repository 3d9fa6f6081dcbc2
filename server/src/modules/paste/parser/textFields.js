import { truncateSourceText } from '../../eventBatches/sourceText.js';
import { unmaskNoise } from './noise.js';
import { guessEventType, isEventName, isHeading, isVenueName } from './vocabulary.js';

const CONTACT_PATTERN = /\d{3}[-. ]\d{4}|\S@\S/;
const NAME_WORD_PATTERN = /^(?:[\p{Lu}\d&]|(?:of|on|the|and)$)/u;

/** In a block, a capitalized line that is not a sentence or an agenda item names the venue. */
function isNameLine({ title, text, times, address }) {
  const words = unmaskNoise(title).split(' ');
  const isCapitalized = words.every((word) => NAME_WORD_PATTERN.test(word));
  const isAgendaItem =
    isEventName(title) && (times.length > 0 || guessEventType(title) === 'meeting');
  return Boolean(address) || (isCapitalized && !isAgendaItem && !/[.!]$|:(?!\d)|\$/.test(text));
}

/** Returns the `name` of the venue and the `fragment` that has it, trying the surest source first. */
function findVenue({ anchor, titleFragment, fragments, defaults }) {
  const otherLines = fragments
    .filter((fragment) => fragment !== titleFragment)
    .filter(({ title, isProse }) => title && !isProse && !isHeading(title));
  const venueLines = otherLines.filter(({ title }) => isVenueName(title));
  const listNames = (candidates, field) =>
    candidates.map((fragment) => ({ fragment, name: fragment?.[field] }));
  return [
    ...listNames([...fragments.filter(({ label }) => label === 'venue'), titleFragment], 'venue'),
    ...listNames(venueLines, 'title'),
    ...listNames([anchor, ...fragments.filter(({ title }) => !title)], 'venue'),
    ...listNames(titleFragment === anchor ? [] : otherLines.filter(isNameLine), 'title'),
    ...listNames([...fragments, ...defaults], 'venue'),
  ].find(({ name }) => name);
}

function buildDescription({ anchor, titleFragment, fragments }, venueFragment) {
  const isUsed = (fragment) =>
    fragment.label ||
    fragment.address ||
    [anchor, titleFragment, venueFragment].includes(fragment) ||
    (fragment.times.length > 0 && !fragment.title);
  return fragments
    .flatMap((fragment) => (isUsed(fragment) ? fragment.notes : [fragment.sourceText]))
    .map(unmaskNoise)
    .filter((note) => !CONTACT_PATTERN.test(note))
    .join('\n');
}

export function getSourceText({ fragments }) {
  return truncateSourceText([...new Set(fragments.map(({ sourceText }) => sourceText))].join('\n'));
}

export function buildTextFields(entry) {
  const findValue = (field) => entry.fragments.find((fragment) => fragment[field])?.[field] ?? '';
  const venue = findVenue(entry);
  const title = unmaskNoise(entry.titleFragment?.title ?? '');
  const name = unmaskNoise(venue?.name ?? '');
  const address = unmaskNoise(findValue('address'));
  return {
    title: title || null,
    type: guessEventType(findValue('typeName')) ?? guessEventType(title) ?? 'other',
    venue: name || address ? { name, address } : null,
    description: buildDescription(entry, venue?.fragment),
    sourceText: getSourceText(entry),
  };
}
