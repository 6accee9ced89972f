export const SPEECH_DISCLOSURE =
  "Lets children spell out loud. Your device may send their voice to Apple or Google to recognize the letters. Spellcomb doesn't keep it.";

export const STUDIO_VOICE_DISCLOSURE =
  "With Premium, Otto reads your own words. Only the word and the voice's name are sent to Spellcomb's server.";

export const STORE_TERMS =
  'Your app store account is charged. Monthly and yearly plans renew, and a free trial becomes a paid year, unless you cancel in your store account at least 24 hours before the period ends. Lifetime is one payment.';

type LegalPage = {
  id: string;
  title: string;
  /** The app config entry that holds the address of the page's online version. */
  urlSetting?: 'privacyUrl' | 'termsUrl';
  sections: { heading: string; text: string }[];
};

export const LEGAL_PAGES: LegalPage[] = [
  {
    id: 'privacy',
    title: 'Privacy',
    urlSetting: 'privacyUrl',
    sections: [
      {
        heading: 'What stays on this device',
        text: "Lists, recordings, nicknames and progress. They leave it only when you share a list, save a backup, or use your device's own backup. Spellcomb has no accounts, ads or tracking.",
      },
      {
        heading: 'Speech recognition',
        text: `${SPEECH_DISCLOSURE} It is off until a grown-up turns it on.`,
      },
      { heading: 'Studio voice', text: STUDIO_VOICE_DISCLOSURE },
      {
        heading: 'Our server',
        text: '“Suggest” sends it one word to look up. It uses your network address only to limit how often it is asked, and logs neither words nor addresses. It keeps the sound of dictionary words only.',
      },
      {
        heading: 'Purchases',
        text: 'Apple or Google handles payment. Spellcomb learns only which plan you own.',
      },
      {
        heading: 'Erasing your data',
        text: 'Delete a list in its editor and a child in Settings. Removing the app erases the rest.',
      },
    ],
  },
  {
    id: 'terms',
    title: 'Terms',
    urlSetting: 'termsUrl',
    sections: [
      {
        heading: 'Using Spellcomb',
        text: "Spellcomb is for personal and classroom spelling practice, under your app store's standard license. A parent, guardian or teacher sets it up for a child.",
      },
      {
        heading: 'Premium',
        text: `${STORE_TERMS} The store handles refunds. If Premium ends, your lists stay usable.`,
      },
      {
        heading: 'Your content',
        text: 'Your lists and recordings are yours. We hold no copy, so save a backup before changing devices.',
      },
      {
        heading: 'Accuracy',
        text: "Otto's voice is synthetic, and definitions and tips can contain mistakes. Check suggested definitions before you save them.",
      },
    ],
  },
  {
    id: 'credits',
    title: 'Credits',
    sections: [
      {
        heading: "Otto's voice",
        text: 'Made with Flite and the CMU Pronouncing Dictionary, © Carnegie Mellon University, under BSD-style licenses.',
      },
      {
        heading: 'Words',
        text: 'Built-in definitions, sentences and facts were written by an AI model. Rarer suggested definitions come from WordNet 3.0, © 2006 Princeton University, under the WordNet license.',
      },
      {
        heading: 'Pictures',
        text: 'Fluent Emoji © Microsoft Corporation, packaged by LobeHub, and Feather icons © Cole Bemis. MIT License.',
      },
      {
        heading: 'Typefaces',
        text: 'Andika by SIL International, Bricolage Grotesque by Mathieu Triay, and Manrope by Mikhail Sharanda. SIL Open Font License 1.1.',
      },
      {
        heading: 'Software',
        text: 'React Native, Expo, expo-speech-recognition, Reanimated, Redux Toolkit, redux-persist, Zod, Day.js, Lodash, Axios and number-to-words (MIT License), and jsdiff (BSD 3-Clause License).',
      },
    ],
  },
];
