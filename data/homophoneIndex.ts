import { normalizeSpelling } from '@/domain/spelling';

import groups from './homophones.json';

type Homophone = { sentence: string; otherSpellings: string[] };

const HOMOPHONE_BY_SPELLING = new Map<string, Homophone>(
  groups.flatMap((group) =>
    group.map(({ text, sentence }) => {
      const otherSpellings = group.map((entry) => entry.text).filter((other) => other !== text);
      return [text.toLowerCase(), { sentence, otherSpellings }] as const;
    }),
  ),
);

export function findHomophone(text: string): Homophone | undefined {
  return HOMOPHONE_BY_SPELLING.get(normalizeSpelling(text));
}
