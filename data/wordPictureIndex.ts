import type { PictureName } from '@/constants/pictures';
import { findBySpelling, type SpellingRecord } from '@/domain/word';

import wordPictures from './wordPictures.json';

export function findWordPicture(text: string): PictureName | undefined {
  return findBySpelling(wordPictures as SpellingRecord<PictureName>, { text });
}
