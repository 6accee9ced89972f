import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import { formatCount } from '@/domain/format';

import { ListDetailsForm } from './ListDetailsForm';
import type { DraftDispatch, DraftRow, ListDraft } from './listDraft';
import { PasteCard } from './PasteCard';
import { PasteReport } from './PasteReport';
import type { SuggestDefinitions } from './useDefinitionSuggestions';

type EditorFormProps = {
  draft: ListDraft;
  validRows: DraftRow[];
  dispatchDraft: DraftDispatch;
  onSuggest: SuggestDefinitions;
};

/** Everything above the word rows. */
export function EditorForm({ draft, validRows, dispatchDraft, onSuggest }: EditorFormProps) {
  const [suggestionStatus, setSuggestionStatus] = useState<'loading' | 'unreachable'>();
  const undefinedRows = validRows.filter((row) => !row.definition);
  const hasRows = draft.rows.length > 0;

  async function suggestAllDefinitions(): Promise<void> {
    setSuggestionStatus('loading');
    setSuggestionStatus((await onSuggest(undefinedRows)) ? undefined : 'unreachable');
  }

  return (
    <Column gap={spacing.md}>
      <ListDetailsForm details={draft.details} dispatchDraft={dispatchDraft} />
      <PasteCard text={draft.pendingText} hasRows={hasRows} dispatchDraft={dispatchDraft} />
      <PasteReport
        skippedLines={draft.skippedLines}
        duplicateCount={draft.duplicateCount}
        dispatchDraft={dispatchDraft}
      />
      {hasRows && (
        <Row>
          <Column isFlexible>
            <Text variant="subheading" role="heading">
              {formatCount(validRows.length, 'word')}
            </Text>
          </Column>
          {undefinedRows.length > 0 && (
            <Button
              label="Suggest all"
              accessibilityLabel="Suggest all definitions"
              icon="book-open"
              variant="soft"
              isSmall
              isLoading={suggestionStatus === 'loading'}
              onPress={() => void suggestAllDefinitions()}
            />
          )}
        </Row>
      )}
      {suggestionStatus === 'unreachable' && (
        <Notice
          tone="streak"
          icon="wifi-off"
          message="Needs internet. You can practice without definitions."
        />
      )}
    </Column>
  );
}
