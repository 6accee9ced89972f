import type { PictureName } from '@/constants/pictures';

export type Level = { level: number; name: string; picture: PictureName };

export const LEVELS: Level[] = [
  { level: 1, name: 'First words', picture: 'seedling' },
  { level: 2, name: 'Letter blends', picture: 'puzzle' },
  { level: 3, name: 'Long vowels', picture: 'kite' },
  { level: 4, name: 'Word endings', picture: 'rocket' },
  { level: 5, name: 'Silent letters', picture: 'ghost' },
  { level: 6, name: 'Word roots', picture: 'telescope' },
  { level: 7, name: 'World words', picture: 'globe' },
  { level: 8, name: 'Championship', picture: 'trophy' },
];
