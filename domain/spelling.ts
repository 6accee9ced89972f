export const MAX_WORD_LENGTH = 30;

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHE_VARIANTS = /[‘’‛ʼ′´`]/g;
const HYPHEN_VARIANTS = /[‐‑]/g;
const COMBINING_MARKS = /\p{M}/gu;

/** Converts `text` to NFC with plain apostrophes and hyphens and no invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(HYPHEN_VARIANTS, '-')
    .normalize('NFC');
}

/** Returns the key under which duplicates are detected and progress is stored. */
export function normalizeSpelling(text: string): string {
  return normalizeText(text).trim().toLowerCase();
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

const CHARACTER_NAMES: Record<string, string> = { "'": 'apostrophe', '-': 'hyphen', ' ': 'space' };

/** Returns the spoken name of a punctuation `character`. A letter is its own name. */
export function getCharacterName(character: string): string {
  return CHARACTER_NAMES[character] ?? character;
}
