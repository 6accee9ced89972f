import { router } from 'expo-router';

import { PLAN_NAMES } from '@/components/premium/planLabels';
import { openPremiumScreen, UNVERIFIED_TITLE } from '@/components/premium/premiumReasons';
import { usePurchaseFlow } from '@/components/premium/usePurchaseFlow';
import { navigateBack } from '@/components/shell/navigation';
import { useServices } from '@/components/shell/ServicesContext';
import { Notice } from '@/components/ui/Notice';
import { RowGroup, ValueRow } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { useAppSelector } from '@/store/hooks';
import { selectPremiumStatus } from '@/store/selectors/premium';

import { BackupSettings } from './BackupSettings';
import { ChildSettings } from './ChildSettings';
import { ReminderSettings } from './ReminderSettings';
import { VoiceSettings } from './VoiceSettings';

export function SettingsScreen() {
  const { version } = useServices().system.appConfig;
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigateBack} />}>
      <ChildSettings />
      <VoiceSettings />
      <ReminderSettings />
      <PurchaseSettings />
      <BackupSettings />
      <RowGroup title="About">
        <ValueRow icon="shield" title="Privacy" onPress={() => router.navigate('/about/privacy')} />
        <ValueRow icon="file-text" title="Terms" onPress={() => router.navigate('/about/terms')} />
        <ValueRow icon="heart" title="Credits" onPress={() => router.navigate('/about/credits')} />
      </RowGroup>
      <Text variant="small" color={colors.textMuted} isCentered>
        Spellcomb {version}
      </Text>
    </Screen>
  );
}

function PurchaseSettings() {
  const plan = useAppSelector((state) => state.device.entitlement.plan);
  const isUnverified = useAppSelector(selectPremiumStatus) === 'unverified';
  const { notice, restore } = usePurchaseFlow();
  return (
    <>
      <RowGroup title="Purchases">
        <ValueRow
          icon="star"
          title="Your plan"
          description={isUnverified ? UNVERIFIED_TITLE : undefined}
          value={PLAN_NAMES[plan]}
          onPress={() => openPremiumScreen()}
        />
        <ValueRow icon="refresh-cw" title="Restore purchases" onPress={restore} />
      </RowGroup>
      {notice && <Notice {...notice} />}
    </>
  );
}
