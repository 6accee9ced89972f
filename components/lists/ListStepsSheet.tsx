import { useStartRound } from '@/components/round/useStartRound';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import type { PopulatedList } from '@/domain/word';
import { useAppSelector } from '@/store/hooks';
import { selectReadiness } from '@/store/selectors/base';
import { selectNextStep } from '@/store/selectors/lists';

import { describeReadiness, LIST_STEPS } from './listLabels';

const STEP_ORDER = ['learn', 'list', 'test'] as const;

export function ListStepsSheet({ list, onClose }: { list: PopulatedList; onClose: () => void }) {
  const startRound = useStartRound();
  const readiness = useAppSelector(selectReadiness);
  const nextStep = useAppSelector((state) => selectNextStep(state, list));
  return (
    <BottomSheet title={list.name} onClose={onClose}>
      {STEP_ORDER.map((kind) => (
        <RowCard
          key={kind}
          picture={LIST_STEPS[kind].picture}
          title={LIST_STEPS[kind].name}
          subtitle={LIST_STEPS[kind].description}
          icon={kind === nextStep ? 'play-circle' : 'chevron-right'}
          color={kind === nextStep ? colors.honey.soft : colors.page}
          onPress={() => {
            onClose();
            startRound({ kind, listId: list.id });
          }}
        />
      ))}
      <Text variant="small" color={colors.textMuted}>
        {describeReadiness(list, readiness)}. A word is ready when you get it right on the first try
        on two different days, the second time by keyboard or voice.
      </Text>
    </BottomSheet>
  );
}
