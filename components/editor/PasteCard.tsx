import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/tokens';
import { formatCount } from '@/domain/format';
import { MAX_PASTE_LENGTH } from '@/domain/wordValidation';

import { draftActions, type DraftDispatch } from './listDraft';

const TOO_LONG_MESSAGE = `That is over ${formatCount(MAX_PASTE_LENGTH, 'character')}. Copy just the word list.`;

type PasteCardProps = { text: string; hasRows: boolean; dispatchDraft: DraftDispatch };

export const PasteCard = memo(function PasteCard({ text, hasRows, dispatchDraft }: PasteCardProps) {
  const { system } = useServices();
  const [error, setError] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);

  function acceptText(newText: string, shouldParse: boolean): void {
    if (newText.length > MAX_PASTE_LENGTH) return setError(TOO_LONG_MESSAGE);
    setError(undefined);
    if (shouldParse) setIsExpanded(false);
    dispatchDraft(
      shouldParse ? draftActions.textPasted(newText) : draftActions.pendingTextChanged(newText),
    );
  }

  function handleTextChange(newText: string): void {
    const isPastedList = text === '' && /[\s,]/.test(newText.trim());
    acceptText(newText, isPastedList);
  }

  async function pasteFromClipboard(): Promise<void> {
    // The system rejects the read when the user declines it.
    const clipboardText = await system.readClipboard().catch(() => '');
    if (clipboardText.trim() === '')
      return setError('There is nothing to paste. Copy the list first.');
    acceptText(text ? `${text}\n${clipboardText}` : clipboardText, true);
  }

  if (hasRows && !isExpanded && text === '') {
    return (
      <Button
        label="Paste more words"
        icon="clipboard"
        variant="soft"
        isSmall
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Card>
      {error !== undefined ? (
        <Notice tone="miss" icon="alert-circle" message={error} />
      ) : (
        <Row>
          <Picture name="clipboard" size={44} />
          <Column isFlexible>
            <Text variant="caption" color={colors.textMuted}>
              Copy the list from an email or a school page. Otto tidies up the numbers and headings.
            </Text>
          </Column>
        </Row>
      )}
      <Button label="Paste" icon="clipboard" variant="honey" onPress={pasteFromClipboard} />
      <TextField
        label="Or type the words"
        placeholder="One on each line, or with commas"
        value={text}
        onChangeText={handleTextChange}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck
        style={styles.field}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  field: { minHeight: 130 },
});
