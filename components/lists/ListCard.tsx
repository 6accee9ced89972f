import { router } from 'expo-router';
import { memo, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { formatCount, formatPercent } from '@/domain/format';
import { getDisplayName } from '@/domain/profileIndex';
import { isListAssigned } from '@/domain/word';
import { getSecureShare } from '@/domain/wordSecurity';
import { useAppSelector } from '@/store/hooks';
import { selectIdentities, selectProfileId, selectProgress } from '@/store/selectors/base';
import { selectListById } from '@/store/selectors/lists';

import { ListOverview } from './ListOverview';
import { ListStepsSheet } from './ListStepsSheet';

export const ListCard = memo(function ListCard({ listId }: { listId: string }) {
  const list = useAppSelector((state) => selectListById(state, listId));
  const progress = useAppSelector(selectProgress);
  const profileId = useAppSelector(selectProfileId);
  const identities = useAppSelector(selectIdentities);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!list) return null;

  const isAssigned = isListAssigned(list, profileId);
  const assignedNames = identities.filter(({ id }) => isListAssigned(list, id)).map(getDisplayName);
  const secureShare = getSecureShare(list.words, progress);
  const status = isAssigned ? formatPercent(secureShare) : `for ${assignedNames.join(', ')}`;
  const summary = `${formatCount(list.words.length, 'word')} · ${status}`;
  return (
    <Card>
      <Row>
        <ListOverview
          list={list}
          summary={summary}
          progress={isAssigned ? secureShare : undefined}
          onPress={() => router.navigate(`/list/${list.id}`)}
        />
        {isAssigned && (
          <IconButton
            icon="play"
            label={`Start ${list.name}`}
            variant="soft"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {isSheetOpen && <ListStepsSheet list={list} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
});
