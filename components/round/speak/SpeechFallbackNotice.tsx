import { useState } from 'react';

import { GatedSheet } from '@/components/gate/GatedSheet';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { SPEECH_DISCLOSURE } from '@/data/legal';
import { useAppDispatch } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/device';

import type { SpeechFallbackReason } from './useSpeechAccess';

const NOTES: Record<SpeechFallbackReason, { message: string; actionLabel: string }> = {
  off: { message: "Speaking is off, so let's type.", actionLabel: 'Turn on' },
  denied: { message: "The microphone is blocked, so let's type.", actionLabel: 'Fix' },
  offline: { message: "Speaking needs internet, so let's type.", actionLabel: 'Retry' },
  unavailable: { message: "This device can't listen, so let's type.", actionLabel: 'Retry' },
};

export function SpeechFallbackNotice({
  reason,
  onRetry,
}: {
  reason: SpeechFallbackReason;
  onRetry: () => void;
}) {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { message, actionLabel } = NOTES[reason];
  const needsAdult = reason === 'off' || reason === 'denied';

  function enableSpeech(): void {
    setIsSheetOpen(false);
    if (reason === 'off') dispatch(settingsChanged({ speechOn: true }));
    else void system.openAppSettings();
  }

  return (
    <>
      <Notice
        tone="honey"
        icon="mic-off"
        message={message}
        trailing={
          <Button
            label={actionLabel}
            variant="honey"
            isSmall
            onPress={needsAdult ? () => setIsSheetOpen(true) : onRetry}
          />
        }
      />
      {isSheetOpen && (
        <GatedSheet title="Spelling out loud" onClose={() => setIsSheetOpen(false)}>
          <Text color={colors.textMuted}>{SPEECH_DISCLOSURE}</Text>
          <Button
            label={reason === 'off' ? 'Turn on speech recognition' : 'Open device settings'}
            onPress={enableSpeech}
          />
        </GatedSheet>
      )}
    </>
  );
}
