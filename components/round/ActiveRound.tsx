import { Fragment, useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { spacing } from '@/constants/tokens';
import { getCurrentPrompt, getStepId, isAwaitingAnswer, type Round } from '@/domain/round';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/base';
import { roundAdvanced } from '@/store/slices/rounds';
import { checkAnswer } from '@/store/thunks/checkAnswer';

import { FeedbackPanel } from './FeedbackPanel';
import { ModeButton } from './ModeButton';
import { PromptCard } from './PromptCard';
import { RoundHeader } from './RoundHeader';
import { PermissionRequest } from './speak/PermissionRequest';
import { SpeakAnswer } from './speak/SpeakAnswer';
import { SpeechFallbackNotice } from './speak/SpeechFallbackNotice';
import { useSpeechAccess } from './speak/useSpeechAccess';
import { StudyPanel } from './StudyPanel';
import { TilesAnswer } from './tiles/TilesAnswer';
import { TypeAnswer } from './type/TypeAnswer';
import { useRoundNarration } from './useRoundNarration';

export function ActiveRound({ round }: { round: Round }) {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const speech = useSpeechAccess(round.mode === 'speak');
  const mode = speech.fallbackReason ? 'type' : round.mode;
  const isHandsFree = useAppSelector(selectSettings).handsFree && mode === 'speak';
  const stepId = getStepId(round);

  function advanceStep(): void {
    dispatch(roundAdvanced(stepId));
  }

  useRoundNarration({ round, mode, isModePending: speech.isPending, isHandsFree, advanceStep });
  useEffect(() => (isHandsFree ? system.keepScreenAwake() : undefined), [isHandsFree, system]);

  function renderStep(): ReactNode {
    const prompt = getCurrentPrompt(round);
    if (round.phase === 'study') return <StudyPanel prompt={prompt} onCover={advanceStep} />;
    if (!isAwaitingAnswer(round)) return <FeedbackPanel round={round} onContinue={advanceStep} />;

    const modeButton = (
      <ModeButton mode={mode} hasTiles={round.source.kind !== 'test'} onModeChosen={speech.retry} />
    );
    const answerProps = {
      prompt,
      modeButton,
      onCheck: (input: string) => dispatch(checkAnswer(stepId, input, mode)),
    };
    if (mode === 'type') return <TypeAnswer {...answerProps} />;
    if (mode === 'tiles') return <TilesAnswer {...answerProps} />;
    if (speech.permissionStatus === 'granted')
      return (
        <SpeakAnswer {...answerProps} isHandsFree={isHandsFree} onError={speech.reportError} />
      );
    return (
      speech.permissionStatus && (
        <PermissionRequest modeButton={modeButton} onRequest={speech.requestPermission} />
      )
    );
  }

  return (
    <Screen header={<RoundHeader round={round} />} isScrollable={false} hasBottomInset={false}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={styles.promptArea}
        contentContainerStyle={[screenStyles.column, styles.prompt]}
      >
        <PromptCard round={round} mode={mode} />
        {speech.fallbackReason && isAwaitingAnswer(round) && (
          <SpeechFallbackNotice reason={speech.fallbackReason} onRetry={speech.retry} />
        )}
      </ScrollView>
      <Fragment key={stepId}>{renderStep()}</Fragment>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promptArea: { flexGrow: 0 },
  prompt: { gap: spacing.sm, paddingBottom: spacing.xs },
});
