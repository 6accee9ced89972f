import { findBuiltInWord } from '@/data/builtInWords';
import type phrases from '@/data/phrases.json';
import { normalizeAnswer } from '@/domain/answerCheck';
import { formatNumberWords } from '@/domain/numberWords';
import type { Prompt } from '@/domain/prompt';
import { getCharacterName } from '@/domain/spelling';
import type { PlaybackSource } from '@/services/playback/types';
import type { FeedbackEffect } from '@/services/system/types';

export type PhraseName = keyof typeof phrases;
export type CustomWordSound = {
  kind: 'customWord';
  text: string;
  isSlow: boolean;
  recordingFile?: string;
};
export type Sound = PlaybackSource | CustomWordSound | { kind: 'effect'; effect: FeedbackEffect };

/** A definition, sentence or fact, with the sound that reads it. */
export type SpokenText = { text: string; sound: Sound };

function createClipSound(directory: string, name: string): Sound {
  return { kind: 'clip', key: `${directory}/${name}` };
}

export function createPhraseSound(name: PhraseName): Sound {
  return createClipSound('phrase', name);
}

export function createEffectSound(effect: FeedbackEffect): Sound {
  return { kind: 'effect', effect };
}

export function listLetterSounds(text: string): Sound[] {
  return [...normalizeAnswer(text).replaceAll(' ', '')].map((character) => {
    const name = getCharacterName(character);
    return /[a-z]/.test(name)
      ? createClipSound('letter', name)
      : { kind: 'deviceVoice', text: name, isSlow: false };
  });
}

function listNumberSounds(value: number): Sound[] {
  return formatNumberWords(value)
    .split(/[ -]/)
    .map((part) => createClipSound('number', part));
}

/** Returns the word, number or sum alone. */
export function listPromptSounds(prompt: Prompt, isSlow = false): Sound[] {
  if (prompt.kind === 'number') return listNumberSounds(prompt.value);
  if (prompt.kind === 'sum') {
    return [
      ...listNumberSounds(prompt.left),
      createClipSound('number', prompt.operator),
      ...listNumberSounds(prompt.right),
    ];
  }
  const builtInWord = findBuiltInWord(prompt.text);
  if (builtInWord) return [createClipSound(isSlow ? 'slow' : 'word', builtInWord.audioKey)];
  return [{ kind: 'customWord', text: prompt.text, isSlow, recordingFile: prompt.recordingFile }];
}

/** The device voice reads a parent's own text. Built-in text uses its recording. */
export function findHint(prompt: Prompt, field: 'definition' | 'sentence'): SpokenText | undefined {
  if (prompt.kind !== 'word') return undefined;
  const builtInWord = findBuiltInWord(prompt.text);
  const text = prompt[field] ?? builtInWord?.[field];
  if (text === undefined) return undefined;
  if (text === builtInWord?.[field])
    return { text, sound: createClipSound(field, builtInWord.audioKey) };
  // A device voice spells out a word that is written in capitals, which would reveal the answer.
  const spokenText = text.replaceAll(prompt.text.toUpperCase(), prompt.text.toLowerCase());
  return { text, sound: { kind: 'deviceVoice', text: spokenText, isSlow: false } };
}

export function findFunFact(prompt: Prompt): SpokenText | undefined {
  const word = prompt.kind === 'word' ? findBuiltInWord(prompt.text) : undefined;
  return word?.funFact
    ? { text: word.funFact, sound: createClipSound('fact', word.audioKey) }
    : undefined;
}

/** Dictates as a teacher does: the word, its sentence, and the word again. */
export function listDictationSounds(prompt: Prompt): Sound[] {
  const promptSounds = listPromptSounds(prompt);
  const sentence = findHint(prompt, 'sentence');
  return sentence ? [...promptSounds, sentence.sound, ...promptSounds] : promptSounds;
}
