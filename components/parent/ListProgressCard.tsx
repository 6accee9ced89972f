import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledProgress } from '@/components/ui/LabeledProgress';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors } from '@/constants/tokens';
import { formatPercent } from '@/domain/format';
import { getSecureShare } from '@/domain/wordSecurity';
import { useAppSelector } from '@/store/hooks';
import { selectProgress } from '@/store/selectors/base';
import { selectPopulatedLists } from '@/store/selectors/lists';

import { PagedItems } from './PagedItems';

export function ListProgressCard() {
  const lists = useAppSelector(selectPopulatedLists);
  const progress = useAppSelector(selectProgress);
  return (
    <Card>
      <SectionHeader
        title="Lists"
        detail={lists.length > 0 ? 'Right on the latest first try' : 'None yet'}
      />
      <PagedItems
        items={lists}
        moreLabel="Show more lists"
        renderItem={(list) => {
          const share = getSecureShare(list.words, progress);
          return (
            <LabeledProgress
              key={list.id}
              label={list.name}
              valueText={formatPercent(share)}
              value={share}
              color={colors.correct.solid}
            />
          );
        }}
      />
      {lists.length === 0 && (
        <Button
          label="Add a list"
          icon="plus"
          variant="soft"
          isSmall
          onPress={() => router.replace('/list/new')}
        />
      )}
    </Card>
  );
}
