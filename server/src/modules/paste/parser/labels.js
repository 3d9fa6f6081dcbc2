import { createPattern } from './patterns.js';

// These name flyer lines and spreadsheet columns alike. The first label that matches wins.
const LABEL_PATTERNS = {
  end: createPattern`^(?:(?:ends?|ending|finish|stop|return)(?: ?(?:date|time|day|at|on))*|to|until|thru)$`,
  date: createPattern`^(?:when|(?:event |start |begin )?dates?|startdate|week of|day|weekday|month|year
    |(?:day|date)(?: and | )?(?:date|time)|day of (?:the )?week)$`,
  time: createPattern`^(?:times?|hours|from|(?:starts?|begins?|event)(?: ?time| at)|starts?|begins?|repeats?)$`,
  title: createPattern`^(?:what|(?:event|activity)(?: ?(?:name|title))?|title|name|subject|summary|function
    |program|occasion|project|(?:meeting )?topic)$`,
  venue: createPattern`^(?:where|(?:event |meeting )?(?:location|place|venue|site)(?: name)?|loc)$`,
  address: createPattern`^(?:street )?address$`,
  type: createPattern`^(?:(?:event )?type|category|kind)$`,
  note: createPattern`^(?:notes?|details?|description|comments?|info|cost|price|fee|admission|tickets?|who|why
    |dress(?: code)?|attire|(?:what to )?(?:bring|wear)|ages?|grades?|menu|theme|rsvp(?: by)?|deadline
    |rain date)$`,
  contact: createPattern`^(?:contact|questions|phone|e-?mail|chair(?:person)?|host|lead|organizer)$`,
};

const LABELLED_LINE_PATTERN = /^([a-z][a-z &/()]{1,20}?) ?(?:[:?|] ?| - |$)(.*)$/i;
const INLINE_LABEL_PATTERN =
  /(?<!start|end|event|rain|due|and|&)[ ,;|]{1,4}(?=(?:what|when|where|date|time|location|place|cost):)/i;

/** Returns the Line label that a flyer label or column header stands for. */
export function findLabel(name) {
  const normalizedName = name.replace(/\([^()]*\)|[^a-z]+/gi, ' ').trim();
  return Object.keys(LABEL_PATTERNS).find((label) => LABEL_PATTERNS[label].test(normalizedName));
}

function splitInlineLabels(line) {
  if (line.label) return [line];
  return line.text.split(INLINE_LABEL_PATTERN).map((text) => ({ ...line, text }));
}

const isLoneLabel = ({ label, text = '' } = {}) => !label && !/[\d:]/.test(text) && findLabel(text);

/** A table from a document has one cell a line. Drops its header, and makes it one paragraph. */
export function joinStackedCells(lines) {
  let paragraphIndex;
  return lines.flatMap((line, index) => {
    const isHeader = isLoneLabel(line) && [lines[index - 1], lines[index + 1]].some(isLoneLabel);
    if (isHeader) paragraphIndex = line.paragraphIndex;
    if (line.label) paragraphIndex = undefined;
    return isHeader ? [] : [{ ...line, paragraphIndex: paragraphIndex ?? line.paragraphIndex }];
  });
}

/** Labels "Where: Grand Hall", and the line below a label that stands alone. */
export function readLabels(lines) {
  let pendingLabel;
  return lines.flatMap(splitInlineLabels).flatMap((line) => {
    if (line.label) return [line];

    const [, name = '', value] = line.text.match(LABELLED_LINE_PATTERN) ?? [];
    const label = findLabel(name);
    const inheritedLabel = pendingLabel;
    pendingLabel = value ? undefined : label;

    if (!label) return [{ ...line, label: inheritedLabel }];
    return value ? [{ ...line, label, text: value }] : [];
  });
}
