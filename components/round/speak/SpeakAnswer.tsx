import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PulseView } from '@/components/ui/motion/PulseView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors, layout, radii, spacing } from '@/constants/tokens';

import { AnswerArea } from '../AnswerArea';
import type { AnswerAreaProps } from '../answerModes';
import { LetterHexagon } from '../LetterHexagon';
import { LetterTray, TRAY_GAP, TRAY_INSET, TrayText } from '../LetterTray';
import { CheckBar, RoundPanel } from '../RoundPanel';
import { useRoundSizes } from '../useRoundSizes';
import { useSpokenAnswer, type Reprompt, type SpokenAnswerOptions } from './useSpokenAnswer';

const MIN_HEXAGON_WIDTH = 28;

const MICROPHONE_MESSAGES = {
  closed: 'Tap the microphone',
  waiting: 'Listen to Otto first',
  open: "I'm listening…",
};

const REPROMPT_MESSAGES: Record<Reprompt, string> = {
  silence: "I didn't hear anything. Let's try again.",
  notUnderstood: "I didn't catch that. Say the letters again.",
  sayLetters: "That's the word! Now say one letter at a time.",
  handsFreePaused: "Let's take a break. I'll wait right here.",
};

export function SpeakAnswer({ modeButton, ...options }: AnswerAreaProps & SpokenAnswerOptions) {
  const { letters, reprompt, microphoneState, toggleMicrophone, removeLastLetter } =
    useSpokenAnswer(options);
  const { isShort } = useLayoutMetrics();
  const isOpen = microphoneState === 'open';
  const size = useRoundSizes().microphone;
  return (
    <>
      <AnswerArea minHeight={170}>
        <LetterTray isEmpty={letters === ''} onRemoveLast={removeLastLetter}>
          <HeardLetters letters={letters} />
        </LetterTray>
        <View style={[styles.status, isShort && styles.shortStatus]}>
          <Touchable
            label={isOpen ? 'Stop listening' : 'Start listening'}
            onPress={toggleMicrophone}
          >
            {isOpen && <PulseView maxScale={1.14} style={styles.halo} />}
            <View
              style={[
                styles.microphone,
                { width: size, height: size },
                isOpen && styles.openMicrophone,
              ]}
            >
              <Icon name="mic" size={size * 0.42} color={colors.textOnDark} />
            </View>
          </Touchable>
          <View style={styles.messages}>
            <Text variant="button" isCentered={!isShort}>
              {MICROPHONE_MESSAGES[microphoneState]}
            </Text>
            <Text
              variant="caption"
              color={reprompt ? colors.streak.text : colors.textMuted}
              isCentered={!isShort}
            >
              {reprompt ? REPROMPT_MESSAGES[reprompt] : 'Say “repeat” to hear it again.'}
            </Text>
          </View>
        </View>
      </AnswerArea>
      <RoundPanel>
        <CheckBar
          modeButton={modeButton}
          isDisabled={letters === ''}
          onPress={() => options.onCheck(letters)}
        />
      </RoundPanel>
    </>
  );
}

function HeardLetters({ letters }: { letters: string }) {
  const { contentWidth } = useLayoutMetrics();
  const { placedTileWidth } = useRoundSizes();

  const width = Math.min(
    (contentWidth - TRAY_INSET - layout.touchTarget) / letters.length - TRAY_GAP,
    placedTileWidth,
  );
  if (width < MIN_HEXAGON_WIDTH) return <TrayText text={letters} />;
  return [...letters].map((letter, index) => (
    <LetterHexagon key={index} letter={letter} width={width} />
  ));
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gutter },
  shortStatus: { flexDirection: 'row', paddingLeft: spacing.md },
  halo: {
    position: 'absolute',
    inset: -9,
    borderRadius: radii.full,
    backgroundColor: colors.correctOnDark,
    opacity: 0.3,
  },
  microphone: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary.solid,
  },
  openMicrophone: { backgroundColor: colors.correct.text },
  messages: { flexShrink: 1 },
});
