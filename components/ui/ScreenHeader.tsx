import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout } from '@/constants/tokens';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  titleColor?: string;
  onBack?: () => void;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, titleColor, onBack, trailing }: ScreenHeaderProps) {
  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <Column isFlexible>
        <Text
          variant={onBack ? 'heading' : 'display'}
          color={titleColor}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color={colors.textMuted} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.touchTarget },
});
