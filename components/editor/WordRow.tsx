import { memo } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { colors, fonts, layout, radii, spacing } from '@/constants/tokens';
import type { RowError } from '@/domain/rowValidation';
import { validateWord } from '@/domain/wordValidation';

import { draftActions, type DraftDispatch, type DraftRow } from './listDraft';
import type { SuggestDefinitions } from './useDefinitionSuggestions';
import { WordRowNotes } from './WordRowNotes';

export type WordRowHandlers = {
  dispatchDraft: DraftDispatch;
  onSuggest: SuggestDefinitions;
  onOpen: (rowId: number) => void;
};

type WordRowProps = WordRowHandlers & {
  row: DraftRow;
  number: number;
  error: RowError | undefined;
};

const MAX_LARGE_WORD_LENGTH = 14;
const INPUT_PROPS = { placeholderTextColor: colors.placeholder, maxFontSizeMultiplier: 1.5 };

export const WordRow = memo(function WordRow({
  row,
  number,
  error,
  dispatchDraft,
  onSuggest,
  onOpen,
}: WordRowProps) {
  const { id, text, definition = '' } = row;
  const isWordValid = !validateWord(text);

  return (
    <Card color={error && error !== 'empty' ? colors.miss.soft : colors.card} style={styles.card}>
      <Row gap={0}>
        <TextInput
          {...INPUT_PROPS}
          aria-label={`Word ${number}`}
          placeholder="word"
          value={text}
          onChangeText={(newText) => dispatchDraft(draftActions.rowChanged({ id, text: newText }))}
          autoFocus={row.shouldAutoFocus}
          onFocus={() => dispatchDraft(draftActions.rowFocused(id))}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck
          returnKeyType="done"
          style={[
            styles.input,
            styles.word,
            text.length > MAX_LARGE_WORD_LENGTH && styles.longWord,
          ]}
        />
        {isWordValid && (
          <IconButton
            icon="volume-2"
            label={`Sound and sentence for ${text}`}
            variant="soft"
            onPress={() => onOpen(id)}
          />
        )}
        <IconButton
          icon="trash-2"
          label={`Delete ${text || 'row'}`}
          variant="plain"
          onPress={() => dispatchDraft(draftActions.rowDeleted(id))}
        />
      </Row>
      {(isWordValid || definition !== '') && (
        <Row gap={0}>
          <TextInput
            {...INPUT_PROPS}
            aria-label={`Definition ${number}`}
            placeholder="Definition (optional)"
            value={definition}
            onChangeText={(newText) =>
              dispatchDraft(draftActions.rowChanged({ id, definition: newText }))
            }
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            style={[styles.input, styles.definition]}
          />
          {definition === '' && (
            <Button
              label="Suggest"
              accessibilityLabel={`Suggest definition for ${text}`}
              variant="link"
              isSmall
              isLoading={row.suggestionStatus === 'loading'}
              onPress={() => void onSuggest([row])}
            />
          )}
        </Row>
      )}
      <WordRowNotes row={row} error={error} />
      {error === 'containsSpace' && (
        <Button
          label="Split into words"
          icon="scissors"
          isSmall
          onPress={() => dispatchDraft(draftActions.rowSplit(id))}
          style={styles.splitButton}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  word: { color: colors.text, fontFamily: fonts.spelling, fontSize: 22, letterSpacing: 0.3 },
  longWord: { marginRight: spacing.xs, fontSize: 14, letterSpacing: 0.1 },
  definition: {
    paddingTop: 10,
    color: colors.textMuted,
    fontFamily: fonts.body,
    fontSize: 14,
    textAlignVertical: 'top',
  },
  splitButton: { alignSelf: 'flex-start', marginVertical: spacing.xs },
});
