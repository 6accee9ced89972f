import type { Tone } from '@/constants/tokens';
import type { Result } from '@/domain/answer';

export const RESULT_LABELS: { result: Result; label: string; tone: Tone }[] = [
  { result: 'first', label: 'First try', tone: 'correct' },
  { result: 'retry', label: 'After retry', tone: 'honey' },
  { result: 'miss', label: 'Missed', tone: 'miss' },
];
