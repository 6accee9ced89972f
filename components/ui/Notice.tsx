import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/constants/tokens';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type NoticeContent = { tone: Tone; icon: IconName; message: string };

type NoticeProps = NoticeContent & { trailing?: ReactNode; children?: ReactNode };

export function Notice({ tone, icon, message, trailing, children }: NoticeProps) {
  useAnnouncement(message);
  return (
    <Column gap={spacing.sm} style={[styles.notice, { backgroundColor: colors[tone].soft }]}>
      <Row gap={10}>
        <Icon name={icon} size={20} color={colors[tone].text} />
        <Column isFlexible>
          <Text variant="caption" color={colors[tone].text}>
            {message}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.field },
});
