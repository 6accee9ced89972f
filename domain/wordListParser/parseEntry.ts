import { createDefinedWord } from './segments';
import { extractTerms, isCapitalized } from './tokens';
import type { Segment } from './types';
import { PARTS_OF_SPEECH } from './vocabulary';

const PART_OF_SPEECH_NAME = String.raw`(?:plural )?(?:${[...PARTS_OF_SPEECH].join('|')})\b\.?`;
/** Matches `noun`, `(n.)` and `noun or verb`. */
const PART_OF_SPEECH = String.raw`\(?${PART_OF_SPEECH_NAME}(?:(?: or |, |/)${PART_OF_SPEECH_NAME})?\)?`;
/** Matches a pronunciation between slashes, backslashes or brackets. */
const PRONUNCIATION = String.raw`(?:/[^/]{1,40}/|\\[^\\]{1,40}\\|[[(][^\])]{1,40}[\])])`;
const ANNOTATIONS = `${PRONUNCIATION} ${PART_OF_SPEECH}|${PART_OF_SPEECH} ${PRONUNCIATION}`;

/** The `or` remains where a PDF column wraps the second variant spelling below the entry. */
const DICTIONARY_ENTRY = new RegExp(
  String.raw`^([^\s,;]+) (?:or (?=\())?(?:(?:${ANNOTATIONS})$|(?:${ANNOTATIONS}|${PART_OF_SPEECH}):? (?:[-–] )?(\w.*)$)`,
);
const NEXT_DICTIONARY_ENTRY = new RegExp(`(${ANNOTATIONS}) (?=\\S{1,30} (?:${ANNOTATIONS}))`, 'g');
const DICTATION_ENTRY = /^([^\s:,;]+) (["“]?[A-Z].*)$/;

/** Reads `meadow (n.) a field`, and columns of entries such as `beef /bEf/ noun near /nir/ adv`. */
export function parseDictionaryEntries(cell: string): Segment[] | undefined {
  if (!DICTIONARY_ENTRY.test(cell) || isGrammarTermRow(cell)) return undefined;
  return cell
    .replace(NEXT_DICTIONARY_ENTRY, '$1\n')
    .split('\n')
    .flatMap((text) => {
      const [, item = '', definition = ''] = DICTIONARY_ENTRY.exec(text) ?? [];
      return createDefinedWord(item.replace(/:$/, ''), definition) ?? [{ type: 'label', text }];
    });
}

/** Reads a word followed by a sentence that uses it, as in `rain The rain fell.` */
export function parseDictationEntry(cell: string, hasMarker: boolean): Segment[] | undefined {
  const [, item = '', sentence = ''] = DICTATION_ENTRY.exec(cell) ?? [];
  const [word = ''] = extractTerms(item);
  const isEntry = (hasMarker || !isCapitalized(item)) && extractTerms(sentence).includes(word);
  return isEntry && /[.!?]/.test(sentence) ? createDefinedWord(item, sentence) : undefined;
}

/** Matches `noun verb adjective`, in which the parts of speech are the list words. */
function isGrammarTermRow(cell: string): boolean {
  const [firstToken = '', secondToken = '', thirdToken = ''] = cell.split(' ', 3);
  return (
    PARTS_OF_SPEECH.has(secondToken) &&
    (PARTS_OF_SPEECH.has(firstToken) || PARTS_OF_SPEECH.has(thirdToken))
  );
}
