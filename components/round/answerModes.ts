import type { ReactNode } from 'react';

import type { PictureName } from '@/constants/pictures';
import type { AnswerMode } from '@/domain/answer';
import type { Prompt } from '@/domain/prompt';

type AnswerModeLabels = {
  name: string;
  description: string;
  instruction: string;
  picture: PictureName;
};

export const ANSWER_MODES: Record<AnswerMode, AnswerModeLabels> = {
  type: {
    name: 'Type',
    description: 'Use the keyboard',
    instruction: 'Spell the word',
    picture: 'keyboard',
  },
  tiles: {
    name: 'Tiles',
    description: 'Tap the letters in order',
    instruction: 'Build the word',
    picture: 'puzzle',
  },
  speak: {
    name: 'Speak',
    description: 'Say each letter out loud',
    instruction: 'Spell it out loud',
    picture: 'microphone',
  },
};

/** Each answer area keeps its own input, so that a key or tile re-renders nothing else. */
export type AnswerAreaProps = {
  prompt: Prompt;
  modeButton: ReactNode;
  onCheck: (input: string) => void;
};
