import { BREAK_MARK, createPattern, hasContent, MONTH } from './patterns.js';
import { isProse } from './vocabulary.js';

const MIN_WRAPPED_LINE_LENGTH = 50;
const MAX_WRAPPED_LINE_LENGTH = 100;

const BULLET_PATTERN =
  /^(?:[-*+•·▪▫◦●○■□‣►▶➤→✓✔☐]\uFE0F? ?|\[[ x]?\] |o {2}|\(?\d{1,3}[.)] |[a-z]\) )+/i;
const EMOJI_PATTERN = /(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{RI}|\uFE0F|\u200D)+/gu;
const MAIL_HEADER_PATTERN = /^(?:from|sent|to|cc|bcc|reply-to):/i;
const SUBJECT_PATTERN = /^subject:(?: ?(?:re|fwd?):)*/i;
const OPEN_DATE_PATTERN = createPattern`(?:,|\bon|\bis|\bby) ${MONTH}$`;
const MAIL_DATE_PATTERN = /^date:.*\d{4}.*\d:\d\d/i;
const CHAT_PREFIX_PATTERN = createPattern`^\[[^\]]*\d:\d\d[^\]]*\] ?(?:[^:]{1,30}: )?
  |^\d+/\d+/\d\d, \d+:\d\d ?[ap]m - [^:]{1,30}: `;
const TIMESTAMP_LINE_PATTERN = createPattern`^on .* wrote:$|^(?:today|yesterday|read|delivered),? \d+:\d\d ?[ap]m$
  |^.{1,30} - (?:today|yesterday) at \d+:\d\d [ap]m$`;

export function normalizeText(text) {
  return text
    .toWellFormed()
    .normalize('NFKC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t\u200D])[\p{Cc}\p{Cf}\p{Co}]|\d\uFE0F?\u20E3/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/ ?[—―] ?/g, ' - ')
    .replace(/[\p{Pd}−]/gu, '-');
}

function removeDecoration(text) {
  return text
    .replace(/\[([^[\]]+)\]\(http[^()]*\)/g, '$1')
    .replace(/^#+ |\*+|__+|[=~]{2,}|(?<!\w)_|_(?!\w)/g, '')
    .replace(/(?: ?\.){3,}| [•·~/] | ?(?:→|->|\/\/(?= )) ?/g, ' - ')
    .replace(/^ ?[📅📆🗓]\uFE0F? ?(?=.*\d)(?!\w+:)/u, '')
    .replace(/^ ?📍(?! ?\w+:)/u, 'Where: ')
    .replace(/(?<=.)📍/gu, ' @ ')
    .replace(EMOJI_PATTERN, ` ${BREAK_MARK} `)
    .replace(/\s+/g, ' ')
    .replace(/^[ \uE002]+|(?<![ \uE002])[ \uE002]+$/g, '');
}

function isMessageMetadata(text, previousText = '') {
  const followsMailHeader =
    MAIL_HEADER_PATTERN.test(previousText) || SUBJECT_PATTERN.test(previousText);
  return (
    (MAIL_HEADER_PATTERN.test(text) && !/^(?:from|to): [^@]*\d[^@]*$/i.test(text)) ||
    (followsMailHeader && MAIL_DATE_PATTERN.test(text)) ||
    TIMESTAMP_LINE_PATTERN.test(text)
  );
}

function cleanText(lineText, previousText = '') {
  const text = lineText.replace(CHAT_PREFIX_PATTERN, '').replace(SUBJECT_PATTERN, '');
  // In prose that wraps after "May", "31. It starts" is not a list item.
  const continuesDate = /^\d/.test(text) && OPEN_DATE_PATTERN.test(previousText);
  const hasBullet = BULLET_PATTERN.test(text) && !continuesDate;
  return { text: removeDecoration(hasBullet ? text.replace(BULLET_PATTERN, '') : text), hasBullet };
}

/** Removes quoting, bullets, markup, emoji, mail headers and chat timestamps. */
export function cleanLines(lines) {
  const texts = lines.map(({ text }) => text.replace(/^[>\s]+/, '').trimEnd());
  return lines.flatMap((line, index) => {
    if (line.label) return [line];
    if (isMessageMetadata(texts[index], texts[index - 1])) return [];
    const { text, hasBullet } = cleanText(texts[index], texts[index - 1]);
    return hasContent(text) ? [{ ...line, text, hasBullet }] : [];
  });
}

/** Rejoins prose that a mail client wrapped at a fixed width. */
export function joinWrappedLines(lines) {
  const lastTextByParagraph = new Map(lines.map((line) => [line.paragraphIndex, line.text]));
  const joinedLines = [];

  lines.forEach((line, index) => {
    const openLine = joinedLines.at(-1);
    const previousLength = lines[index - 1]?.text.length;
    const isContinuation =
      openLine?.paragraphIndex === line.paragraphIndex &&
      !line.label &&
      !line.hasBullet &&
      !/^[\w ]{1,20}: /.test(line.text) &&
      previousLength >= MIN_WRAPPED_LINE_LENGTH &&
      previousLength <= MAX_WRAPPED_LINE_LENGTH &&
      !openLine.text.endsWith(':') &&
      /[.!?:]$/.test(lastTextByParagraph.get(line.paragraphIndex)) &&
      isProse(openLine.text);

    if (isContinuation) {
      openLine.text += ` ${line.text}`;
      openLine.sourceText += ` ${line.sourceText}`;
    } else {
      joinedLines.push({ ...line });
    }
  });
  return joinedLines;
}
