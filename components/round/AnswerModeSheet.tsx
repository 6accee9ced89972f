import { BottomSheet } from '@/components/ui/BottomSheet';
import { OptionCard } from '@/components/ui/OptionCard';
import { answerModeSchema, type AnswerMode } from '@/domain/answer';

import { ANSWER_MODES } from './answerModes';

type AnswerModeSheetProps = {
  selectedMode: AnswerMode;
  hasTiles?: boolean;
  onSelect: (mode: AnswerMode) => void;
  onClose: () => void;
};

export function AnswerModeSheet({
  selectedMode,
  hasTiles = true,
  onSelect,
  onClose,
}: AnswerModeSheetProps) {
  const modes = answerModeSchema.options.filter((mode) => hasTiles || mode !== 'tiles');
  return (
    <BottomSheet title="How to answer" onClose={onClose}>
      {modes.map((mode) => (
        <OptionCard
          key={mode}
          title={ANSWER_MODES[mode].name}
          subtitle={ANSWER_MODES[mode].description}
          picture={ANSWER_MODES[mode].picture}
          isSelected={mode === selectedMode}
          onPress={() => {
            onClose();
            onSelect(mode);
          }}
        />
      ))}
    </BottomSheet>
  );
}
