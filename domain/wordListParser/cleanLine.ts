import { normalizeText } from '../spelling';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** PDF ligatures, full-width forms and typographic spaces, which NFKC maps to ASCII. */
const COMPATIBILITY_CHARACTERS = /[\ufb00-\ufb06\uff01-\uff5e\u00a0\u2000-\u200a\u202f\u3000]/g;
const HTML_BLOCK_TAG = /<\/?(?:br|li|ul|ol|p|div|table|tr|td|th)\b[^<>]*>/gi;
const HTML_INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span)\b[^<>]*>/gi;
const MARKDOWN_LINK = /\[([^[\]]*)\]\([^()]*\)/g;
const QUOTATION_PREFIX = /^(?:> ?){1,5}/;
/** Matches `[1/12/27, 18:04] Sam:` and `1/12/27, 18:04 - Sam:` before a copied chat message. */
const CHAT_PREFIX = /^(?=.{0,15}\d:\d\d)\[?[\d/.,: apm]{5,30}(?:\]| -) [^:]{1,40}: /i;
const QUOTED_ARRAY = /^\[(["'].*)\]$/;
/** Two asterisks that start a line and are never closed mark a footnote instead. */
const MARKDOWN_BOLD = /(?!^\*\*[^*]+$)\*\*/g;
const MARKDOWN_UNDERSCORES = /\b_{1,2}([^_\s][^_]*)_{1,2}\b/g;
const BLANK_OR_RULE = /_{2,}|-{4,}|\.{4,}|…{2,}/g;

/** Matches a quoted CSV field of several words, in any column but the first. */
const QUOTED_TEXT_FIELD = /[\t,;]"(?=[^" ]* )[^"]*"(?=[\t,;\r\n]|$)/g;
/** Matches the `OR` between variant spellings, which a narrow column wraps on either side. */
const VARIANT_SEPARATOR = /([\p{Ll}*])\s+OR\s+(?=\*{0,2}\p{L}\p{Ll})/gu;
/** Matches the line `color or` above `colour`. The initials must agree: `or` is a list word too. */
const WRAPPED_VARIANT = /^((\p{L})\p{L}{1,29}\*{0,2} or)\s+(?=\*?\2)/gmu;

/** Replaces the line breaks inside spreadsheet cells and between variant spellings with spaces. */
export function joinWrappedEntries(text: string): string {
  return text
    .replace(QUOTED_TEXT_FIELD, (field) => field.replace(/[\r\n]+/g, ' '))
    .replace(VARIANT_SEPARATOR, '$1 OR ')
    .replace(WRAPPED_VARIANT, '$1 ');
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK).filter((line) => normalizeText(line).trim() !== '');
}

/** Normalizes the characters of `line` and removes markup. Blanks and rules become column gaps. */
export function cleanLine(line: string): string {
  return normalizeText(line)
    .replace(COMPATIBILITY_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(/&nbsp;/g, ' ')
    .replace(HTML_BLOCK_TAG, '  ')
    .replace(HTML_INLINE_TAG, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(QUOTATION_PREFIX, '')
    .replace(CHAT_PREFIX, '')
    .replace(QUOTED_ARRAY, '$1')
    .replace(MARKDOWN_BOLD, '')
    .replace(MARKDOWN_UNDERSCORES, '$1')
    .replace(BLANK_OR_RULE, '  ');
}
