import type { PictureName } from '@/constants/pictures';
import type { AnswerMode } from '@/domain/answer';

type AgeGroup = {
  title: string;
  subtitle: string;
  picture: PictureName;
  level: number;
  answerMode: AnswerMode;
};

export const AGE_GROUPS: [AgeGroup, ...AgeGroup[]] = [
  {
    title: '5 or 6',
    subtitle: 'Like cat, sun',
    picture: 'seedling',
    level: 1,
    answerMode: 'tiles',
  },
  {
    title: '7',
    subtitle: 'Like frog, ship',
    picture: 'puzzle',
    level: 2,
    answerMode: 'tiles',
  },
  {
    title: '8',
    subtitle: 'Like queen, cloud',
    picture: 'kite',
    level: 3,
    answerMode: 'type',
  },
  {
    title: '9 or 10',
    subtitle: 'Like running, wolves',
    picture: 'rocket',
    level: 4,
    answerMode: 'type',
  },
  {
    title: '11 or older',
    subtitle: 'Like island, enough',
    picture: 'telescope',
    level: 5,
    answerMode: 'type',
  },
];
