import { buildDrafts } from './drafts.js';
import { groupFragments } from './entries.js';
import { readFragment } from './fragments.js';
import { applyMonthHeadings, applyWeekHeadings } from './headings.js';
import { joinStackedCells, readLabels } from './labels.js';
import { cleanLines, joinWrappedLines, normalizeText } from './lines.js';
import { splitSentences } from './sentences.js';
import { applyGeneralRules, isGeneralRule, shareBlockFields } from './sharedFields.js';
import { rewriteSerialDates, rewriteShortDates, rewriteSpelledTimes } from './spellings.js';
import { splitLinesAndRows } from './tables.js';

/**
 * @typedef {object} Line
 * @property {string} text
 * @property {string} sourceText The pasted text that a draft quotes.
 * @property {number} paragraphIndex Changes at each blank line and table row.
 * @property {'title'|'date'|'time'|'end'|'venue'|'address'|'type'|'note'|'contact'} [label]
 */

// Each stage maps Line[] to Line[]. A new text shape is one more stage.
const LINE_STAGES = [
  cleanLines,
  joinWrappedLines,
  joinStackedCells,
  readLabels,
  applyMonthHeadings,
  applyWeekHeadings,
  rewriteSerialDates,
  rewriteShortDates,
  rewriteSpelledTimes,
  splitSentences,
];

/** Returns `{ drafts, skippedEntries }`. Relative dates count from `referenceDate`. */
export function parsePastedText({ text, referenceDate, timeZone }) {
  const initialLines = splitLinesAndRows(normalizeText(text));
  const lines = LINE_STAGES.reduce((result, applyStage) => applyStage(result), initialLines);
  const fragments = lines.map(readFragment);
  const generalRules = fragments.filter(isGeneralRule);
  const entries = shareBlockFields(
    groupFragments(fragments.filter((fragment) => !isGeneralRule(fragment))),
  ).map((entry) => applyGeneralRules(entry, generalRules));
  return buildDrafts(entries, { referenceDate, timeZone });
}
