import { screen } from 'expo-router/testing-library';

import {
  getControl,
  readExpectedAnswer,
  renderApp,
  restartApp,
  suspendApp,
  tapControls,
  typeAnswer,
} from '@/test/helpers/renderApp';

const DAY_MS = 86_400_000;

// Each function plays the week up to and including its own step.

async function pasteOnMonday() {
  const services = await renderApp();
  services.system.clipboardText = 'Spelling words for week 14\n1. harbor\n2. timid';
  await tapControls(/^Paste this week's list/, 'Paste', /^Test date/, 'Friday, January 15', 'Save');
  return services;
}

async function learnOnMonday() {
  const services = await pasteOnMonday();
  await tapControls('Learn the new words', 'Cover it and spell');
  await answerCorrectly(services);
  await tapControls('Next', 'Cover it and spell');
  await answerCorrectly(services);
  await tapControls('Finish', 'Done');
  return services;
}

async function practiceOnTuesday() {
  const services = await learnOnMonday();
  await suspendApp(services, DAY_MS);
  await tapControls('Practice the words');
  await answerCorrectly(services);
  await tapControls('Next');
  await answerCorrectly(services);
  await tapControls('Finish', 'Done');
  return services;
}

async function takeTestOnThursday() {
  const services = await practiceOnTuesday();
  await suspendApp(services, 2 * DAY_MS);
  await tapControls('Take a practice test');
  await answerCorrectly(services);
  await answerCorrectly(services);
  return services;
}

async function answerCorrectly(services) {
  await typeAnswer(await readExpectedAnswer(services));
}

it("counts down to Friday's test after Monday's paste", async () => {
  await pasteOnMonday();

  expect(screen.getByText('Test Friday · 4 days left')).toBeVisible();
  expect(getControl('Learn the new words')).toBeVisible();
});

it('moves on to practice after learning, which earns no honey', async () => {
  await learnOnMonday();

  expect(getControl('Practice the words')).toBeVisible();
  expect(screen.getByLabelText('0 honey')).toBeVisible();
});

it("earns honey but makes no word ready with Tuesday's practice", async () => {
  await practiceOnTuesday();

  expect(screen.getByLabelText('20 honey')).toBeVisible();
  expect(screen.getByText('0 of 2 words ready')).toBeVisible();
});

it("marks Thursday's practice test at the end", async () => {
  await takeTestOnThursday();

  expect(screen.getByText('2 of 2 correct')).toBeVisible();
});

it('shows every word ready on Friday', async () => {
  const services = await takeTestOnThursday();

  services.clock.advanceDays(1);
  await restartApp(services);

  expect(screen.getByText('Test today')).toBeVisible();
  expect(screen.getByText('2 of 2 words ready')).toBeVisible();
});
