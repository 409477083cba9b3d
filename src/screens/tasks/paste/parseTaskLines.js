const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTER_PATTERN = /[\0\u200b\u200e\u200f\u2060\ufeff]/g;

// A marker that can also start a title, as in "-5°C" or "1.5x", needs a
// following space or non-digit.
const LIST_MARKER_PATTERNS = [
  /^[•◦▪▫■□●○◆◇‣⁃·・►▶➢➤\uf0a7\uf0b7\uf0d8]/,
  /^[-*+–—－＊＋](?![\d０-９.*+-])/,
  /^[\d０-９]{1,3}[.．、](?![\d０-９])/,
  /^\d{1,2}(\.\d{1,2})+\.(?= )/,
  /^[(（]?[\d０-９]{1,3}[)）]/,
  /^[(（]?[a-z][)）]/i,
  /^[a-z]\.(?= )/,
  /^[一二三四五六七八九十]{1,3}[、.．]/,
  /^[(（][一二三四五六七八九十]{1,3}[)）]/,
  /^[①-⒛][.、]?/,
  /^(\[[ x]?\]|[☐☑☒✓✔✅]\ufe0f?)/i,
];

const SEPARATOR_LINE_PATTERN = /^[-–—_=*,;，； ]*$/;

const normalizeWhitespace = line =>
  line.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();

const removeListMarkers = line =>
  LIST_MARKER_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '').trimStart(),
    line,
  );

export const hasLineBreak = text => LINE_BREAK_PATTERN.test(text);

/**
 * Splits pasted `text` into task titles, without list markers and blank lines.
 *
 * @param {string} text
 * @returns {string[]}
 */
export const parseTaskLines = text =>
  text
    .split(LINE_BREAK_PATTERN)
    .map(line => removeListMarkers(normalizeWhitespace(line)))
    .filter(title => !SEPARATOR_LINE_PATTERN.test(title));
