import type { PictureName } from '@/constants/pictures';
import { colors, spacing } from '@/constants/tokens';

import { TouchableCard } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type RowCardProps = {
  picture: PictureName;
  title: string;
  subtitle: string;
  onPress: () => void;
  progress?: number;
  icon?: IconName;
  color?: string;
};

export function RowCard({
  picture,
  title,
  subtitle,
  onPress,
  progress,
  icon = 'chevron-right',
  color,
}: RowCardProps) {
  return (
    <TouchableCard label={`${title}, ${subtitle}`} onPress={onPress} color={color}>
      <Row>
        <Picture name={picture} size={44} />
        <Column isFlexible gap={spacing.xs}>
          <Column>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color={colors.textMuted}>
              {subtitle}
            </Text>
          </Column>
          {progress !== undefined && <ProgressBar value={progress} color={colors.correct.solid} />}
        </Column>
        <Icon name={icon} color={colors.textMuted} />
      </Row>
    </TouchableCard>
  );
}
