import type { PictureName } from '@/constants/pictures';
import { countDaysBetween, formatDate, type CalendarDate } from '@/domain/calendar';
import { formatCount } from '@/domain/format';
import { countReadyWords, type ListRoundKind, type ReadinessRecord } from '@/domain/testWeek';
import type { PopulatedList } from '@/domain/word';

type ListStep = { name: string; description: string; action: string; picture: PictureName };

export const LIST_STEPS: Record<ListRoundKind, ListStep> = {
  learn: {
    name: 'Learn',
    description: 'Look, cover, spell and compare',
    action: 'Learn the new words',
    picture: 'eyes',
  },
  list: {
    name: 'Practice',
    description: 'Trickiest words first, for honey',
    action: 'Practice the words',
    picture: 'pencil',
  },
  test: {
    name: 'Practice test',
    description: 'One try each, marked at the end',
    action: 'Take a practice test',
    picture: 'memo',
  },
};

export function describeReadiness(list: PopulatedList, readiness: ReadinessRecord): string {
  return `${countReadyWords(list, readiness)} of ${formatCount(list.words.length, 'word')} ready`;
}

export function describeTestDate(testDate: CalendarDate, today: CalendarDate): string {
  const daysLeft = countDaysBetween(today, testDate);
  if (daysLeft === 0) return 'Test today';
  if (daysLeft === 1) return 'Test tomorrow';
  return `Test ${formatDate(testDate, daysLeft < 7 ? 'dddd' : 'MMM D')} · ${daysLeft} days left`;
}
