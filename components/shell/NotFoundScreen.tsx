import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/MascotMessage';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectActiveIdentity } from '@/store/selectors/base';

export function NotFoundScreen() {
  const homePath = useAppSelector(selectActiveIdentity) ? '/' : '/welcome';
  return (
    <Screen
      footer={<Button label="Go home" icon="home" onPress={() => router.dismissTo(homePath)} />}
    >
      <EmptyState
        pose="thinking"
        title="Nothing here"
        message="Otto looked everywhere, but couldn't find that page."
      />
    </Screen>
  );
}
