import { passParentalGate, typeAnswer } from '@/test/helpers/browser';

import { captureScreen, runInPage } from './captureScreen';

/** The browser has no system text size, so this approximates one of 130%. */
const enlargeText = runInPage(() => {
  const textStyles = [...document.querySelectorAll('[dir="auto"]:not([aria-hidden]), span')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    },
  );
  for (const { element, fontSize, lineHeight } of textStyles) {
    element.style.fontSize = `calc(${fontSize} * 1.3)`;
    element.style.lineHeight = `calc(${lineHeight} * 1.3)`;
  }
});

const STEPS_BY_SCREEN = {
  home: [],
  practice: ['Practice'],
  editor: ['Lists', /^Week 13/],
  adventures: ['Adventures'],
  badges: ['Badges'],
  round: ['Practice', /^Level 1,/],
  feedback: ['Practice', /^Level 8,/, (page) => typeAnswer(page, 'unknown')],
  parent: [/^Parent view/, passParentalGate],
  settings: [/^Parent view/, passParentalGate, 'Settings'],
};

for (const [name, steps] of Object.entries(STEPS_BY_SCREEN)) {
  captureScreen(`large-text-${name}`, {
    steps: [...steps, (page) => page.waitForTimeout(300), enlargeText],
  });
}
captureScreen('large-text-summary', { path: '/round', steps: [enlargeText] });
