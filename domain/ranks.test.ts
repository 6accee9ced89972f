import { getRank, getRankProgress } from './ranks';

it.each([
  [100, 'Egg', 'Larva'],
  [300, 'Larva', 'Pupa'],
  [700, 'Pupa', 'Worker'],
  [1500, 'Worker', 'Forager'],
  [3000, 'Forager', 'Guard'],
  [6000, 'Guard', 'Queen Bee'],
])('at %i honey promotes %s to %s', (honey, previousName, name) => {
  expect([getRank(honey - 1).name, getRank(honey).name]).toEqual([previousName, name]);
});

it.each([
  [200, 0.5, '100 to Pupa'],
  [3000, 0, '3,000 to Queen Bee'],
  [9000, 1, 'Top rank'],
])('describes the progress at %i honey', (honey, fraction, description) => {
  expect(getRankProgress(honey)).toEqual({ fraction, description });
});
