import { ANSWER_MODES } from '@/components/round/answerModes';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { LabeledProgress } from '@/components/ui/LabeledProgress';
import { Picture } from '@/components/ui/Picture';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PictureName } from '@/constants/pictures';
import { colors } from '@/constants/tokens';
import type { Quest } from '@/domain/quests';
import { useAppSelector } from '@/store/hooks';
import { selectTodaysQuests } from '@/store/selectors/rewards';

function describeQuest({ kind, mode, target }: Quest): { label: string; picture: PictureName } {
  if (mode) {
    return {
      label: `${target} with ${mode === 'tiles' ? 'tiles' : 'the keyboard'}`,
      picture: ANSWER_MODES[mode].picture,
    };
  }
  return kind === 'firstTry'
    ? { label: `${target} on the first try`, picture: 'star' }
    : { label: `Spell ${target} words`, picture: 'target' };
}

export function QuestsCard() {
  const quests = useAppSelector(selectTodaysQuests);
  const isEveryQuestDone = quests.every((quest) => quest.done);
  return (
    <Card>
      <SectionHeader
        title="Today's quests"
        detail={isEveryQuestDone ? 'New ones tomorrow!' : undefined}
        detailColor={colors.correct.text}
      />
      {quests.map((quest) => {
        const { label, picture } = describeQuest(quest);
        return (
          <Row key={quest.id}>
            <Picture name={picture} size={34} />
            <Column isFlexible>
              <LabeledProgress
                label={label}
                valueText={quest.done ? 'Done' : `${quest.progress} / ${quest.target}`}
                value={quest.progress / quest.target}
                color={quest.done ? colors.correct.solid : colors.honeyDeep}
              />
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
