import { cleanLine } from './cleanLine';
import { parseItemList } from './parseItemList';
import { splitCells } from './splitCells';
import { hasLetter } from './tokens';
import type { Segment } from './types';

type ColumnRole = 'word' | 'definition' | 'other' | 'unknown';
export type TableHeader = { delimiter: string; roles: ColumnRole[] };

const DELIMITERS = ['\t', '|', ';', ','];
const WORD_COLUMN = /^(?:(?:spelling|vocabulary|list|target) )?(?:words?|term|spellings?|front)$/i;
const DEFINITION_COLUMN = /^(?:\w+ )?(?:definitions?|meanings?)$|^back$/i;
const OTHER_COLUMN =
  /^(?:#|no\.|id|pos|part of speech|pronunciation|difficulty|syllables|(?:\w+ )?sentences?|examples?|notes)$/i;
/** A longer row that contains `word` and `sentence` is a list of words. */
const MAX_COLUMN_COUNT = 8;

/** Recognizes a header row that names a word column and at least one column of another role. */
export function parseTableHeader(line: string): TableHeader | undefined {
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate));
  if (!delimiter) return undefined;
  const fields = splitFields(line, delimiter);
  if (fields.filter(Boolean).length > MAX_COLUMN_COUNT) return undefined;
  const roles = fields.map(getColumnRole);
  const isHeader =
    roles.includes('word') && (roles.includes('definition') || roles.includes('other'));
  return isHeader ? { delimiter, roles } : undefined;
}

/** Reads `line` by the columns of `header`. Returns `undefined` if it is not a row of that table. */
export function parseTableRow(line: string, header: TableHeader): Segment[] | undefined {
  const fields = splitFields(line, header.delimiter);
  if (fields.length < 2) return undefined;
  const definition = fields[header.roles.indexOf('definition')];
  return fields.flatMap((field, index): Segment[] => {
    if (!hasLetter(field) || index === header.roles.indexOf('definition')) return [];
    if (header.roles[index] !== 'word') return [{ type: 'label', text: field }];
    return splitCells(field)
      .flatMap(parseItemList)
      .map(({ type, text }) =>
        type === 'label' ? { type, text } : { type: 'word', text, definition },
      );
  });
}

function getColumnRole(title: string): ColumnRole {
  if (WORD_COLUMN.test(title)) return 'word';
  if (DEFINITION_COLUMN.test(title)) return 'definition';
  return OTHER_COLUMN.test(title) ? 'other' : 'unknown';
}

/** Splits `line` at each `delimiter` outside double quotes, and unquotes the fields. */
function splitFields(line: string, delimiter: string): string[] {
  return cleanLine(line)
    .replace(/"[^"]*"|[\t|;,]/g, (match) => (match === delimiter ? '\n' : match))
    .split('\n')
    .map((field) =>
      field
        .trim()
        .replace(/^"(.*)"$/, '$1')
        .replace(/""/g, '"'),
    );
}
