import { AFFIX_RULES } from './affixes';
import { CONSONANT_GROUP_RULES } from './consonantGroups';
import { CONSONANT_SOUND_RULES } from './consonantSounds';
import { DOUBLING_RULES } from './doubling';
import { FINAL_E_RULES } from './finalE';
import { INFLECTION_RULES } from './inflections';
import { LETTER_ORDER_RULES } from './letterOrder';
import { PUNCTUATION_RULES } from './punctuation';
import type { Rule } from './rule';
import { SILENT_LETTER_RULES } from './silentLetters';
import { SINGLE_VOWEL_RULES } from './singleVowels';
import { VOWEL_TEAM_RULES } from './vowelTeams';

/**
 * Every rule in priority order, the most specific explanation first. Punctuation is last because
 * a spoken answer may omit it, so any other mistake is the one that needs the tip.
 */
export const RULES: Rule[] = [
  ...INFLECTION_RULES,
  ...AFFIX_RULES,
  ...DOUBLING_RULES,
  ...SILENT_LETTER_RULES,
  ...VOWEL_TEAM_RULES,
  ...CONSONANT_SOUND_RULES,
  ...FINAL_E_RULES,
  ...LETTER_ORDER_RULES,
  ...CONSONANT_GROUP_RULES,
  ...SINGLE_VOWEL_RULES,
  ...PUNCTUATION_RULES,
];
