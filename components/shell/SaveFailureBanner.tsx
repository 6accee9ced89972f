import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/tokens';
import { useAppSelector } from '@/store/hooks';

import { usePersistence } from './PersistenceContext';

export function SaveFailureBanner() {
  const hasSaveFailed = useAppSelector((state) => state.session.hasSaveFailed);
  const { flush } = usePersistence();
  const insets = useSafeAreaInsets();
  if (!hasSaveFailed) return null;
  return (
    <View style={[styles.banner, { paddingBottom: insets.bottom }]}>
      <Notice
        tone="miss"
        icon="alert-triangle"
        message="Changes aren't saved. This device may be full."
        trailing={
          <Button
            label="Retry"
            accessibilityLabel="Retry saving"
            variant="miss"
            isSmall
            onPress={flush}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.miss.soft },
});
