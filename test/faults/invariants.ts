import countBy from 'lodash/countBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { countAsked, countCorrect, ZERO_RESULT_COUNTS } from '@/domain/answer';
import { MAX_ATTEMPT_COUNT } from '@/domain/attempt';
import { listSpellingValues } from '@/domain/spellingRecord';
import { getChildFormat, readActiveDocuments, readDocument } from '@/store/persistence/documents';
import type { ChildState } from '@/store/slices/child';

import type { Installation } from './installation';

export function expectTotalsToAgree({ profile, statistics, attempts, progress }: ChildState): void {
  const { totals, correctCountByMode } = statistics;
  expect(profile.honey).toBe(totals.first * 10 + totals.retry * 5);
  expect(sum(Object.values(correctCountByMode))).toBe(countCorrect(totals));
  expect(new Set(attempts.map(({ id }) => id)).size).toBe(
    Math.min(countAsked(totals), MAX_ATTEMPT_COUNT),
  );
  if (countAsked(totals) > MAX_ATTEMPT_COUNT) return;

  const wordAttempts = attempts.filter(({ context }) => context !== 'number' && context !== 'math');
  expect({ ...ZERO_RESULT_COUNTS, ...countBy(attempts, 'result') }).toEqual(totals);
  expect(sumBy(listSpellingValues(progress), 'attempts')).toBe(wordAttempts.length);
}

/** Asserts that each stored document is whole and no older than the latest reported save. */
export async function expectNoSavedDataLost(installation: Installation): Promise<void> {
  const { storageBackend, recoverableStates, inactiveChildren } = installation;
  const storedDocuments = await readActiveDocuments(storageBackend);
  for (const name of ['device', 'lists', 'child'] as const) {
    expect(recoverableStates.map((documents) => documents[name])).toContainEqual(
      storedDocuments[name],
    );
  }
  for (const [profileId, child] of inactiveChildren) {
    expect(await readDocument(storageBackend, getChildFormat(profileId))).toEqual(child);
  }
}
