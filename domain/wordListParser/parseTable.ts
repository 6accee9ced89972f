import { parseItemList } from './parseItemList';
import { splitCells } from './splitCells';
import { hasLetter, isCapitalized, unquoteField } from './tokens';
import type { Segment } from './types';

type ColumnRole = 'word' | 'definition' | 'other' | 'unknown';
export type TableHeader = { delimiter: string; roles: ColumnRole[] };

const DELIMITERS = ['\t', '|', ';', ','];
const WORD_COLUMN =
  /^(?:(?:[\w-]+ ){0,2}(?:words?|spellings?)(?: ?\d+| list)?|term|front|vocabulary|bonus|challenge|review)$/i;
const DEFINITION_COLUMN = /^(?:(?:[\w-]+ )?(?:definitions?|meanings?)|back)$/i;
const OTHER_COLUMN =
  /^(?:#|no\.?|number|id|pos|part of speech|pronunciation|difficulty|syllables|(?:\w+ )?(?:sentences?|pattern|rule)|examples?|notes|week|unit|lesson|list|grade|year|level|category)$/i;

/** Recognizes a header row that names a word column and at least one column of another role. */
export function parseTableHeader(line: string, nextLine: string): TableHeader | undefined {
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate));
  if (!delimiter || !nextLine.includes(delimiter)) return undefined;
  const titles = splitFields(line, delimiter);
  const roles = titles.map(getColumnRole);
  // A row of list words can contain `word` and `sentence` too, but its other words are no titles.
  const listWordCount = titles.filter(
    (title, index) => roles[index] === 'unknown' && hasLetter(title) && !isCapitalized(title),
  ).length;
  const titleCount = roles.filter((role) => role !== 'unknown').length;
  const isHeader =
    roles.includes('word') &&
    (roles.includes('definition') || roles.includes('other')) &&
    listWordCount < titleCount;
  return isHeader ? { delimiter, roles } : undefined;
}

/** Reads `line` by the columns of `header`. Returns `undefined` if it is no row of that table. */
export function parseTableRow(line: string, header: TableHeader): Segment[] | undefined {
  const fields = splitFields(line, header.delimiter);
  if (fields.length < 2) return undefined;
  const definitionIndex = fields.findIndex((_, index) => header.roles[index] === 'definition');
  const definition = fields[definitionIndex];

  return fields.flatMap((field, index): Segment[] => {
    if (!hasLetter(field) || index === definitionIndex) return [];
    if (header.roles[index] !== 'word') return [{ type: 'label', text: field }];
    return splitCells(field)
      .flatMap(parseItemList)
      .map(({ type, text }) =>
        definition && type !== 'label' ? { type: 'word', text, definition } : { type, text },
      );
  });
}

function getColumnRole(field: string): ColumnRole {
  const title = field.replace(/_/g, ' ');
  if (WORD_COLUMN.test(title)) return 'word';
  if (DEFINITION_COLUMN.test(title)) return 'definition';
  return OTHER_COLUMN.test(title) ? 'other' : 'unknown';
}

/** Splits `line` at each `delimiter` outside double quotes. */
function splitFields(line: string, delimiter: string): string[] {
  return line
    .replace(/"[^"]*"|[\t|;,]/g, (match) => (match === delimiter ? '\n' : match))
    .split('\n')
    .map(unquoteField);
}
