import type { PictureName } from '@/constants/pictures';
import type { BuiltInWord } from '@/domain/word';

import { BUILT_IN_WORDS } from './builtInWords';
import packs from './packs.json';

export type WordPack = { id: string; name: string; picture: PictureName; words: BuiltInWord[] };

export const WORD_PACKS: WordPack[] = packs.map((pack) => ({
  ...pack,
  picture: pack.picture as PictureName,
  words: BUILT_IN_WORDS.filter((word) => word.packId === pack.id),
}));
