import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/MascotMessage';
import { Screen } from '@/components/ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen footer={<Button label="Try again" icon="refresh-cw" onPress={() => void retry()} />}>
      <EmptyState
        pose="thinking"
        title="Oops, Otto got stuck"
        message="Something went wrong. Your lists and honey are safe."
      />
    </Screen>
  );
}
