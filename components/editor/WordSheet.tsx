import { useEffect } from 'react';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { listDictationSounds } from '@/components/audio/sounds';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/tokens';
import { findBuiltInWord } from '@/data/builtInWords';
import { createWordPrompt } from '@/domain/prompt';
import { normalizeRow, validateRows } from '@/domain/rowValidation';

import { draftActions, type DraftDispatch, type DraftRow } from './listDraft';
import { useWordRecorder } from './useWordRecorder';
import { ROW_ERROR_MESSAGES } from './WordRowNotes';

type WordSheetProps = { row: DraftRow; dispatchDraft: DraftDispatch; onClose: () => void };

export function WordSheet({ row, dispatchDraft, onClose }: WordSheetProps) {
  const narrator = useNarrator();
  const word = normalizeRow(row);
  const builtInWord = findBuiltInWord(word.text);
  const [error] = validateRows([row]);
  const { status, startRecording, stopRecording } = useWordRecorder(setRecordingFile);
  const isRecording = status === 'recording';
  useEffect(() => narrator.stop, [narrator]);

  function setRecordingFile(recordingFile: string | undefined): void {
    dispatchDraft(draftActions.rowChanged({ id: row.id, recordingFile }));
  }

  return (
    <BottomSheet title={word.text} onClose={onClose}>
      <TextField
        label="Sentence (optional)"
        placeholder={builtInWord?.sentence ?? 'A sentence that makes the meaning clear'}
        value={row.sentence ?? ''}
        error={error === 'sentenceTooLong' ? ROW_ERROR_MESSAGES[error] : undefined}
        onChangeText={(sentence) =>
          dispatchDraft(draftActions.rowChanged({ id: row.id, sentence }))
        }
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <Button
        label="Hear it"
        icon="volume-2"
        isDisabled={isRecording || status === 'busy'}
        onPress={() => narrator.play(listDictationSounds(createWordPrompt(word)))}
      />
      <Text variant="small" color={colors.textMuted} isCentered>
        {builtInWord
          ? 'Otto has his own recording of this word.'
          : "Doesn't sound right? Say it yourself."}
      </Text>
      {isRecording && (
        <Button
          label="Say the word, then stop"
          icon="square"
          variant="miss"
          onPress={stopRecording}
        />
      )}
      {!builtInWord && !isRecording && (
        <Button
          label={row.recordingFile ? 'Record again' : 'Record in my voice'}
          icon="mic"
          variant="soft"
          isLoading={status === 'busy'}
          onPress={startRecording}
        />
      )}
      {row.recordingFile !== undefined && !isRecording && (
        <Button
          label="Remove my recording"
          variant="link"
          isSmall
          onPress={() => setRecordingFile(undefined)}
        />
      )}
      {status === 'denied' && (
        <Notice
          tone="miss"
          icon="mic-off"
          message="The microphone is blocked. Allow it in your device's settings."
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="miss"
          icon="alert-circle"
          message="That recording didn't work. Please try again."
        />
      )}
    </BottomSheet>
  );
}
