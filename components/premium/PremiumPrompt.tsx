import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/MascotMessage';
import { useAppSelector } from '@/store/hooks';
import { selectPremiumStatus } from '@/store/selectors/premium';

import {
  openPremiumScreen,
  PREMIUM_PROMPTS,
  UNVERIFIED_TITLE,
  type PremiumReason,
} from './premiumReasons';

const UNVERIFIED_PROMPT = {
  title: UNVERIFIED_TITLE,
  message: 'Premium comes back when this device is online.',
};

export function PremiumPrompt({
  reason,
  onLeave,
}: {
  reason: PremiumReason;
  onLeave?: () => void;
}) {
  const isUnverified = useAppSelector(selectPremiumStatus) === 'unverified';
  useSpokenPhrase('askGrownUp');
  return (
    <>
      <EmptyState
        pose="speaking"
        {...(isUnverified ? UNVERIFIED_PROMPT : PREMIUM_PROMPTS[reason])}
      />
      <Button
        label="For grown-ups"
        icon="lock"
        variant="soft"
        onPress={() => {
          onLeave?.();
          openPremiumScreen(reason);
        }}
      />
    </>
  );
}
