import { createReducer, current } from '@reduxjs/toolkit';
import * as z from 'zod';

import { completeStop, INITIAL_ADVENTURES } from '@/domain/adventure';
import { timestampSchema } from '@/domain/calendar';
import { isScoredAnswer } from '@/domain/checkedAnswer';
import { finishDailyWord, INITIAL_DAILY_WORD } from '@/domain/dailyWord';
import { addQuestsForDate, advanceQuests, type Quest } from '@/domain/quests';
import { getCurrentPrompt, isRoundFinished } from '@/domain/round';

import { answerChecked, celebrationSeen, dayStarted, roundStarted } from '../events';

export const earnedBadgesSchema = z.array(z.object({ id: z.string(), earnedAt: timestampSchema }));

export const badgesReducer = createReducer<z.infer<typeof earnedBadgesSchema>>([], (builder) =>
  builder.addCase(answerChecked, (badges, { payload: { newBadgeIds, time } }) => {
    for (const id of newBadgeIds) badges.push({ id, earnedAt: time.timestamp });
  }),
);

export const questsReducer = createReducer<Quest[]>([], (builder) =>
  builder
    .addCase(dayStarted, (quests, { payload: time }) =>
      addQuestsForDate(current(quests), time.date),
    )
    .addCase(answerChecked, (quests, { payload: answer }) =>
      isScoredAnswer(answer) ? advanceQuests(current(quests), answer) : quests,
    ),
);

export const adventuresReducer = createReducer(INITIAL_ADVENTURES, (builder) =>
  builder
    .addCase(answerChecked, (adventures, { payload: { round } }) =>
      round.source.kind === 'adventure' && isRoundFinished(round)
        ? completeStop(current(adventures), round.source.worldId, round.source.stopIndex)
        : adventures,
    )
    .addCase(celebrationSeen, (adventures, { payload: celebration }) => {
      if (celebration.kind === 'world') adventures[celebration.worldId].isFinaleSeen = true;
    }),
);

export const dailyWordReducer = createReducer(INITIAL_DAILY_WORD, (builder) =>
  builder
    .addCase(roundStarted, (dailyWord, { payload: round }) => {
      if (round.source.kind !== 'dailyWord') return;
      dailyWord.current = { date: round.startTime.date, text: getCurrentPrompt(round).text };
    })
    .addCase(answerChecked, (dailyWord, { payload: { round } }) =>
      round.source.kind === 'dailyWord' && isRoundFinished(round)
        ? finishDailyWord(current(dailyWord), round.startTime)
        : dailyWord,
    ),
);
