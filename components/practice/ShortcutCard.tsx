import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { CardGrid } from '@/components/ui/CardGrid';
import { Column } from '@/components/ui/Flex';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import type { PictureName } from '@/constants/pictures';
import { colors, spacing } from '@/constants/tokens';

type ShortcutCardProps = {
  picture: PictureName;
  title: string;
  subtitle: string;
  onPress: () => void;
};

export function ShortcutCard({ picture, title, subtitle, onPress }: ShortcutCardProps) {
  const { isNarrow } = useLayoutMetrics();
  return (
    <TouchableCard
      label={title}
      onPress={onPress}
      style={[styles.card, !isNarrow && styles.wideCard]}
    >
      <Picture name={picture} size={38} />
      <Column style={styles.labels}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color={colors.textMuted}>
          {subtitle}
        </Text>
      </Column>
    </TouchableCard>
  );
}

export function NumberShortcuts() {
  return (
    <CardGrid>
      <ShortcutCard
        picture="numbers"
        title="Number Bee"
        subtitle="Spell numbers"
        onPress={() => router.navigate('/number-bee')}
      />
      <ShortcutCard
        picture="abacus"
        title="Math Bee"
        subtitle="Spell answers"
        onPress={() => router.navigate('/math-bee')}
      />
    </CardGrid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1 },
});
