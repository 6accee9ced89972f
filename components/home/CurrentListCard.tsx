import { router } from 'expo-router';
import { useState } from 'react';

import { describeReadiness, LIST_STEPS } from '@/components/lists/listLabels';
import { ListOverview } from '@/components/lists/ListOverview';
import { ListStepsSheet } from '@/components/lists/ListStepsSheet';
import { useStartRound } from '@/components/round/useStartRound';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { colors } from '@/constants/tokens';
import { countReadyWords } from '@/domain/testWeek';
import type { PopulatedList } from '@/domain/word';
import { useAppSelector } from '@/store/hooks';
import { selectReadiness } from '@/store/selectors/base';
import { selectCurrentList, selectNextStep } from '@/store/selectors/lists';

export function CurrentListCard() {
  const list = useAppSelector(selectCurrentList);
  if (list) return <ReadinessCard list={list} />;
  return (
    <RowCard
      picture="clipboard"
      title="Paste this week's list"
      subtitle="Get ready for the spelling test"
      onPress={() => router.navigate('/list/new')}
    />
  );
}

function ReadinessCard({ list }: { list: PopulatedList }) {
  const startRound = useStartRound();
  const readiness = useAppSelector(selectReadiness);
  const nextStep = useAppSelector((state) => selectNextStep(state, list));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <Row>
        <ListOverview
          list={list}
          summary={describeReadiness(list, readiness)}
          progress={countReadyWords(list, readiness) / list.words.length}
          onPress={() => setIsSheetOpen(true)}
        >
          <Icon name="more-horizontal" color={colors.textMuted} />
        </ListOverview>
      </Row>
      <Button
        label={LIST_STEPS[nextStep].action}
        icon="play"
        variant="soft"
        isSmall
        onPress={() => startRound({ kind: nextStep, listId: list.id })}
      />
      {isSheetOpen && <ListStepsSheet list={list} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
