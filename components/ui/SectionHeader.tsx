import { StyleSheet } from 'react-native';

import { colors } from '@/constants/tokens';

import { Row } from './Flex';
import { Text } from './Text';

type SectionHeaderProps = { title: string; detail?: string; detailColor?: string };

export function SectionHeader({
  title,
  detail,
  detailColor = colors.textMuted,
}: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      <Text variant="button" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="small" color={detailColor}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
