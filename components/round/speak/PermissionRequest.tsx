import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';

import { AnswerArea } from '../AnswerArea';
import { CheckBar, RoundPanel } from '../RoundPanel';

export function PermissionRequest({
  modeButton,
  onRequest,
}: {
  modeButton: ReactNode;
  onRequest: () => void;
}) {
  return (
    <>
      <AnswerArea>
        <Card color={colors.primary.soft} style={styles.card}>
          <Picture name="microphone" size={64} />
          <Text variant="subheading" isCentered>
            May Otto listen?
          </Text>
          <Text variant="caption" color={colors.textMuted} isCentered>
            He uses the microphone only while you say your letters.
          </Text>
        </Card>
      </AnswerArea>
      <RoundPanel>
        <CheckBar modeButton={modeButton} label="Continue" icon="mic" onPress={onRequest} />
      </RoundPanel>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
