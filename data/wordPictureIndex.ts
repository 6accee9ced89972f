import type { PictureName } from '@/constants/pictures';
import { getSpellingKey } from '@/domain/word';

import wordPictures from './wordPictures.json';

const PICTURE_BY_SPELLING = new Map(Object.entries(wordPictures as Record<string, PictureName>));

export function findWordPicture(text: string): PictureName | undefined {
  return PICTURE_BY_SPELLING.get(getSpellingKey({ text }));
}
