import { parse } from 'csv-parse/sync';
import { findLabel } from './labels.js';
import { hasContent } from './patterns.js';
import { isEventName } from './vocabulary.js';

const DELIMITERS = ['\t', ';', '|', ','];
const CSV_OPTIONS = { relax_quotes: true, relax_column_count: true };
// A typed table leaves "March 9, 2027" unquoted.
const YEAR_COMMA_PATTERN = /(?<=[a-z.] \d\d?(?:st|nd|rd|th)?),(?= 20\d\d\b)/gi;
const OPTIONAL_ROW_LABELS = ['time', 'end', 'venue', 'address', 'type', 'note'];

// People type a space after a comma or semicolon, and spreadsheets do not.
const HEADERLESS_ROW_PATTERNS = new Map([
  ['\t', /[^\s•*.)-] *\t\s*\S/],
  [';', /;\S/],
  [',', /,[^\s\d]|\D,\d|^"[^"]*",/],
]);

function parseRows(text, delimiter) {
  const options = { ...CSV_OPTIONS, delimiter, ltrim: delimiter !== '\t' };
  try {
    return parse(text, options);
  } catch {
    // A quote that never closes is part of the cell's text.
    return parse(text, { ...options, quote: false });
  }
}

const cleanCell = (cell) => cell.replace(/\s+/g, ' ').trim();
const joinCells = (cells) => cells.map(cleanCell).filter(Boolean).join(' | ');

function readColumnLabels(text, delimiter) {
  const headers = text.split(delimiter);
  const labels = headers.map(findLabel);
  const descriptionIndex = headers.findIndex((header) =>
    /^\W*(?:description|details?)\W*$/i.test(header),
  );
  if (!labels.includes('title') && descriptionIndex >= 0) labels[descriptionIndex] = 'title';
  if (!labels.includes('date') && labels.includes('time')) labels[labels.indexOf('time')] = 'date';
  // Only the first title column counts: a later "Name" is a person.
  return labels.map((label, index) =>
    label === 'title' && index > labels.indexOf('title') ? 'contact' : label,
  );
}

function findHeader(text) {
  if (/\d\d/.test(text)) return undefined;
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    labels: readColumnLabels(text, delimiter),
  })).find(({ labels }) => labels.includes('date') && labels.includes('title'));
}

function convertAlignedColumns(text) {
  const cells = text.trim().split(/(?<![.!?:, ]) {2,}/);
  return cells.length > 2 && !/[\t|]|[,;]\S| [,;]/.test(text) ? cells.join('\t') : text;
}

function createPlainLine(text) {
  const [delimiter] = [...HEADERLESS_ROW_PATTERNS].find(([, pattern]) => pattern.test(text)) ?? [];
  const lineText = delimiter ? joinCells(parseRows(text, delimiter).flat()) : text.trim();
  return { text: lineText, sourceText: lineText };
}

function createRowLines(cells, labels) {
  const sourceText = joinCells(cells);
  const createLine = (label) => ({
    label,
    text: cleanCell(cells.filter((_, index) => labels[index] === label).join(' ')),
    sourceText,
  });
  const requiredLines = ['title', 'date'].map(createLine);
  const optionalLines = OPTIONAL_ROW_LABELS.map(createLine).filter(({ text }) => text);

  const [title, date] = requiredLines;
  const filledCellCount = cells.filter(hasContent).length;
  const isSummaryRow = /^(?:sub|grand )?totals?\b/i.test(sourceText) && !/\d\D+\d/.test(date.text);
  if (isSummaryRow || findLabel(date.text) === 'date') return [];
  const isHeadingRow =
    filledCellCount < 2 && !(cells.length >= labels.length && isEventName(title.text));
  const isFootnote = cells.length < labels.length && !/\d|day|tb[ad]/i.test(date.text);
  if (isHeadingRow || isFootnote || !(title.text || date.text))
    return [{ text: sourceText, sourceText }];
  return [...requiredLines, ...optionalLines];
}

/** A table ends at the next header, or at text that follows a blank line and is not a row. */
function findTableEnd(texts, startIndex, { delimiter, labels }) {
  const minCellCount = delimiter === ',' ? labels.length : 2;
  let index = startIndex;
  while (index < texts.length && !findHeader(texts[index])) {
    const isRow = !texts[index].trim() || texts[index].split(delimiter).length >= minCellCount;
    if (!isRow && !texts[index - 1].trim()) break;
    index += 1;
  }
  return index;
}

/** Splits `text` into Lines. Each row below a header becomes a paragraph of labelled Lines. */
export function splitLinesAndRows(text) {
  const texts = text.split('\n').map(convertAlignedColumns);
  const paragraphs = [[]];

  for (let index = 0; index < texts.length; index += 1) {
    const header = findHeader(texts[index]);
    if (header) {
      const endIndex = findTableEnd(texts, index + 1, header);
      const tableText = texts.slice(index + 1, endIndex).join('\n');
      const rows = parseRows(tableText.replace(YEAR_COMMA_PATTERN, ''), header.delimiter);
      paragraphs.push(...rows.map((cells) => createRowLines(cells, header.labels)), []);
      index = endIndex - 1;
    } else if (hasContent(texts[index])) {
      paragraphs.at(-1).push(createPlainLine(texts[index]));
    } else {
      paragraphs.push([]);
    }
  }
  return paragraphs.flatMap((lines, paragraphIndex) =>
    lines.map((line) => ({ ...line, paragraphIndex })),
  );
}
