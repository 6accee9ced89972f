import times from 'lodash/times';

import { selectActiveRound } from '@/store/selectors/rounds';

import { changeAnswerMode, playSteps, requestRound, ROUND_KINDS } from './childActions';
import {
  backgroundApp,
  changeClock,
  changeServiceState,
  changeStorageState,
  restartApp,
} from './deviceEvents';
import { createInstallation, runStorageTimers } from './installation';
import { expectTotalsToAgree } from './invariants';
import {
  deleteChild,
  deleteList,
  editList,
  restoreBackup,
  saveBackup,
  startServiceRequest,
  switchChild,
} from './parentActions';
import { pickItem } from './pickItem';

const ACTION_COUNT = 1500;

const WEIGHTED_ACTIONS = [
  { weight: 20, run: playSteps },
  { weight: 12, run: requestRound },
  { weight: 2, run: changeAnswerMode },
  { weight: 3, run: editList },
  { weight: 1, run: deleteList },
  { weight: 4, run: startServiceRequest },
  { weight: 3, run: switchChild },
  { weight: 1, run: deleteChild },
  { weight: 1, run: saveBackup },
  { weight: 1, run: restoreBackup },
  { weight: 6, run: runStorageTimers },
  { weight: 4, run: backgroundApp },
  { weight: 3, run: restartApp },
  { weight: 3, run: changeStorageState },
  { weight: 2, run: changeServiceState },
  { weight: 3, run: changeClock },
].flatMap(({ weight, run }) => times(weight, () => run));

jest.useFakeTimers();

it.each([1, 2, 3])(
  `holds every invariant through ${ACTION_COUNT} random actions with seed %i`,
  async (seed) => {
    const installation = await createInstallation(seed);
    const finishedKinds = new Set();

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      await pickItem(WEIGHTED_ACTIONS, installation.services.random)(installation);

      const state = installation.store.getState();
      const round = selectActiveRound(state);
      if (round?.phase === 'summary') finishedKinds.add(round.source.kind);
      expectTotalsToAgree(state.child);
    }
    await restartApp(installation);

    expect(finishedKinds).toEqual(new Set(ROUND_KINDS));
  },
);
