import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { openPremiumScreen } from '@/components/premium/premiumReasons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/MascotMessage';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { FREE_LIST_COUNT } from '@/domain/freeLimits';
import { useAppSelector } from '@/store/hooks';
import { selectWordLists } from '@/store/selectors/lists';
import { selectCanAddList } from '@/store/selectors/premium';

import { ListCard } from './ListCard';

export function ListsScreen() {
  const lists = useAppSelector(selectWordLists);
  return (
    <Screen
      header={<ScreenHeader title="Lists" />}
      footer={<AddListButton />}
      isScrollable={false}
      hasBottomInset={false}
    >
      <FlatList
        data={lists}
        renderItem={({ item }) => <ListCard listId={item.id} />}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={screenStyles.content}
        ListEmptyComponent={
          <EmptyState
            pose="greeting"
            title="No lists yet"
            message="Paste this week's spelling words, and Otto will read them aloud."
          />
        }
      />
    </Screen>
  );
}

function AddListButton() {
  if (useAppSelector(selectCanAddList)) {
    return <Button label="Add a list" icon="plus" onPress={() => router.navigate('/list/new')} />;
  }
  return (
    <>
      <Text variant="small" color={colors.textMuted} isCentered>
        {FREE_LIST_COUNT} lists are free. Delete one, or get Premium for more.
      </Text>
      <Button
        label="Add a list"
        icon="lock"
        variant="muted"
        onPress={() => openPremiumScreen('lists')}
      />
    </>
  );
}
