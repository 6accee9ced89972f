import { validateWord } from './wordValidation';

type SharedWord = { text: string; definition?: string };

const TITLE_PREFIX = 'Spelling list ';
const DEFINITION_SEPARATOR = ' - ';
/** The line breaks that `JSON.stringify` does not escape. */
const UNICODE_LINE_BREAKS = /[\u0085\u2028\u2029]/g;

/** Formats a list as text that `parseWordList` reads back to the same words and definitions. */
export function formatWordListText(name: string, words: readonly SharedWord[]): string {
  const wordLines = words.map(({ text, definition }) =>
    definition ? text + DEFINITION_SEPARATOR + quoteText(definition) : text,
  );
  return [TITLE_PREFIX + quoteText(name), '', ...wordLines].join('\n');
}

/** Tests whether `line` is the title that `formatWordListText` writes. */
export function isSharedTitleLine(line: string): boolean {
  return (
    line.startsWith(TITLE_PREFIX) && unquoteText(line.slice(TITLE_PREFIX.length)) !== undefined
  );
}

/** Reads a word line of `formatWordListText`; returns `undefined` for a line of another shape. */
export function parseSharedWordLine(line: string): SharedWord | undefined {
  const separatorIndex = line.indexOf(DEFINITION_SEPARATOR);
  const text = separatorIndex === -1 ? line : line.slice(0, separatorIndex);
  if (validateWord(text)) return undefined;
  if (separatorIndex === -1) return { text };
  const definition = unquoteText(line.slice(separatorIndex + DEFINITION_SEPARATOR.length));
  return definition ? { text, definition } : undefined;
}

/** Encodes `text` as a JSON string on one line. */
function quoteText(text: string): string {
  return JSON.stringify(text).replace(
    UNICODE_LINE_BREAKS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function unquoteText(quotedText: string): string | undefined {
  if (!quotedText.startsWith('"')) return undefined;
  try {
    return JSON.parse(quotedText) as string;
  } catch {
    return undefined;
  }
}
