import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing, type Tone } from '@/constants/tokens';
import { findBuiltInWord } from '@/data/builtInWords';
import { findHomophone } from '@/data/homophoneIndex';
import type { RowError } from '@/domain/rowValidation';
import { MAX_WORD_LENGTH } from '@/domain/spelling';
import { MAX_LIST_WORD_COUNT, MAX_NOTE_LENGTH } from '@/domain/wordValidation';

import type { DraftRow } from './listDraft';

export const ROW_ERROR_MESSAGES: Record<Exclude<RowError, 'empty'>, string> = {
  containsSpace: 'A row holds one word, with no spaces.',
  invalidCharacter: 'Use only letters, apostrophes and hyphens.',
  tooLong: `A word can have up to ${MAX_WORD_LENGTH} letters.`,
  incompleteSuffix: 'Type the whole word, as it should be spelled.',
  overListLimit: `A list holds up to ${MAX_LIST_WORD_COUNT} words.`,
  definitionTooLong: `A definition can have up to ${MAX_NOTE_LENGTH} characters.`,
  sentenceTooLong: `A sentence can have up to ${MAX_NOTE_LENGTH} characters.`,
  duplicate: 'This word is already in the list.',
};

function describeDictation({ text, sentence }: DraftRow): string | undefined {
  const homophone = findHomophone(text);
  if (!homophone) return sentence ? `“${sentence}”` : undefined;
  const dictatedSentence = sentence || findBuiltInWord(text)?.sentence;
  const remedy = dictatedSentence
    ? `Otto adds: “${dictatedSentence}”`
    : 'Add a sentence to tell them apart.';
  return `Sounds like ${homophone.otherSpellings.join(' and ')}. ${remedy}`;
}

export function WordRowNotes({ row, error }: { row: DraftRow; error: RowError | undefined }) {
  const dictation = describeDictation(row);
  return (
    <>
      {error && error !== 'empty' && (
        <RowNote tone="miss" icon="alert-circle" text={ROW_ERROR_MESSAGES[error]} />
      )}
      {row.suggestionStatus === 'notFound' && (
        <RowNote tone="streak" icon="search" text="No definition found" />
      )}
      {row.suggestionStatus === 'unreachable' && (
        <RowNote tone="streak" icon="wifi-off" text="Needs internet" />
      )}
      {dictation !== undefined && <RowNote tone="rank" icon="message-circle" text={dictation} />}
      {row.recordingFile !== undefined && (
        <RowNote tone="correct" icon="mic" text="Read in your voice" />
      )}
    </>
  );
}

function RowNote({ tone, icon, text }: { tone: Tone; icon: IconName; text: string }) {
  return (
    <Row gap={6} style={styles.note}>
      <Icon name={icon} size={16} color={colors[tone].text} />
      <Column isFlexible>
        <Text variant="small" color={colors[tone].text} aria-live="polite">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingRight: spacing.sm, paddingBottom: spacing.xs },
});
