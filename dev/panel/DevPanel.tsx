import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { OverlayQueueProvider } from '@/components/ui/OverlayQueueProvider';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/tokens';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DevServices } from '../devServices';
import { createPanelActions } from './panelActions';

export function DevPanel({
  services,
  onRestart,
}: {
  services: DevServices;
  onRestart: () => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const [transcript, setTranscript] = useState('see ay tee');

  if (!isOpen) {
    return (
      <Touchable label="Developer panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="tool" size={14} color={colors.textOnDark} />
      </Touchable>
    );
  }

  const actionGroups = {
    'Send transcript as': {
      partial: () => services.speechRecognition.emitPartial(transcript),
      final: () => services.speechRecognition.emitFinal(transcript),
    },
    ...createPanelActions(services, onRestart),
  };
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <OverlayQueueProvider>
        <BottomSheet title="Developer panel" onClose={() => setIsOpen(false)}>
          <TextField label="Transcript" value={transcript} onChangeText={setTranscript} />
          {Object.entries(actionGroups).map(([heading, actions]) => (
            <Column key={heading} gap={spacing.xs}>
              <Text variant="overline">{heading}</Text>
              <Row gap={spacing.xs} style={styles.buttons}>
                {Object.entries(actions).map(([label, runAction]) => (
                  <Button
                    key={label}
                    label={label}
                    variant="soft"
                    isSmall
                    onPress={() => {
                      setIsOpen(false);
                      runAction();
                    }}
                  />
                ))}
              </Row>
            </Column>
          ))}
        </BottomSheet>
      </OverlayQueueProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    paddingVertical: spacing.lg,
    paddingHorizontal: 2,
    backgroundColor: colors.scrim,
  },
  buttons: { flexWrap: 'wrap', rowGap: spacing.xs },
});
