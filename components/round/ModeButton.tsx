import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/tokens';
import type { AnswerMode } from '@/domain/answer';
import { useAppDispatch } from '@/store/hooks';
import { roundModeChanged } from '@/store/slices/rounds';

import { ANSWER_MODES } from './answerModes';
import { AnswerModeSheet } from './AnswerModeSheet';

type ModeButtonProps = { mode: AnswerMode; hasTiles: boolean; onModeChosen: () => void };

export function ModeButton({ mode, hasTiles, onModeChosen }: ModeButtonProps) {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeMode(chosenMode: AnswerMode): void {
    dispatch(roundModeChanged(chosenMode));
    onModeChosen();
  }

  return (
    <>
      <Touchable
        label={`Answer mode: ${ANSWER_MODES[mode].name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Picture name={ANSWER_MODES[mode].picture} size={32} />
        <Icon name="chevron-up" size={16} color={colors.textMuted} />
      </Touchable>
      {isSheetOpen && (
        <AnswerModeSheet
          selectedMode={mode}
          hasTiles={hasTiles}
          onSelect={changeMode}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginBottom: 4,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.card,
    boxShadow: `0 4px 0 ${colors.border}`,
  },
});
