import { useReducer, useState } from 'react';

import { openPremiumScreen } from '@/components/premium/premiumReasons';
import { useStartRound } from '@/components/round/useStartRound';
import { navigateBack } from '@/components/shell/navigation';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { normalizeRow, validateRows } from '@/domain/rowValidation';
import { listDeleted } from '@/store/events';
import { useAppDispatch } from '@/store/hooks';
import { saveList, type ListContent } from '@/store/thunks/lists';

import { EditorFooter } from './EditorFooter';
import { EditorForm } from './EditorForm';
import { ListActions } from './ListActions';
import { validateListName } from './ListDetailsForm';
import { createListDraft, hasDraftChanged, listDraftReducer } from './listDraft';
import { useDefinitionSuggestions } from './useDefinitionSuggestions';
import { useLeaveGuard } from './useLeaveGuard';
import { useRecordingCleanup } from './useRecordingCleanup';
import { WordRowList } from './WordRowList';
import { WordSheet } from './WordSheet';

export function ListEditor({ content, listId }: { content: ListContent; listId?: string }) {
  const dispatch = useAppDispatch();
  const startRound = useStartRound('replace');
  const [initialDraft] = useState(() => createListDraft(content));
  const [draft, dispatchDraft] = useReducer(listDraftReducer, initialDraft);
  const [openRowId, setOpenRowId] = useState<number>();
  const suggestDefinitions = useDefinitionSuggestions(dispatchDraft);
  const leaveGuard = useLeaveGuard(hasDraftChanged(draft, initialDraft));
  useRecordingCleanup(draft.rows);

  const errors = validateRows(draft.rows);
  const validRows = draft.rows.filter((_row, index) => !errors[index]);
  const openRow = draft.rows.find(({ id }) => id === openRowId);

  function getContent(): ListContent {
    return {
      ...draft.details,
      name: draft.details.name.trim(),
      words: validRows.map(normalizeRow),
    };
  }

  function saveAndLeave(leave: (savedListId: string) => void): void {
    leaveGuard.leaveOnce(() => {
      const savedListId = dispatch(saveList(getContent(), listId));
      if (savedListId) leave(savedListId);
      else openPremiumScreen('lists');
      return savedListId !== undefined;
    });
  }

  function deleteAndLeave(deletedListId: string): void {
    leaveGuard.leaveOnce(() => {
      dispatch(listDeleted(deletedListId));
      navigateBack();
      return true;
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={listId ? 'Edit list' : 'New list'}
          onBack={navigateBack}
          trailing={
            listId && (
              <ListActions getContent={getContent} onDelete={() => deleteAndLeave(listId)} />
            )
          }
        />
      }
      footer={
        <EditorFooter
          pendingText={draft.pendingText}
          nameError={validateListName(draft.details.name)}
          validRowCount={validRows.length}
          flaggedRowCount={errors.filter((error) => error && error !== 'empty').length}
          dispatchDraft={dispatchDraft}
          onSave={() => saveAndLeave(navigateBack)}
          onPractice={() =>
            saveAndLeave((savedListId) => startRound({ kind: 'list', listId: savedListId }))
          }
        />
      }
    >
      <WordRowList
        rows={draft.rows}
        errors={errors}
        dispatchDraft={dispatchDraft}
        onSuggest={suggestDefinitions}
        onOpen={setOpenRowId}
      >
        <EditorForm
          draft={draft}
          validRows={validRows}
          dispatchDraft={dispatchDraft}
          onSuggest={suggestDefinitions}
        />
      </WordRowList>
      {openRow && (
        <WordSheet
          row={openRow}
          dispatchDraft={dispatchDraft}
          onClose={() => setOpenRowId(undefined)}
        />
      )}
      {leaveGuard.isConfirming && (
        <ConfirmDialog
          title="Leave without saving?"
          message="Your changes to this list will be lost."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={leaveGuard.confirm}
          onCancel={leaveGuard.cancel}
        />
      )}
    </Screen>
  );
}
