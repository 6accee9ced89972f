import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Otto } from '@/components/mascot/Otto';
import { navigateBack } from '@/components/shell/navigation';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { PAID_PLANS, type PaidPlan } from '@/domain/entitlement';
import type { ProductsResult } from '@/services/billing/types';
import { useAppSelector } from '@/store/hooks';
import { selectPremiumStatus } from '@/store/selectors/premium';

import { describePrice, PLAN_NAMES } from './planLabels';
import { PremiumDetails } from './PremiumDetails';
import { PREMIUM_PROMPTS, premiumReasonSchema, UNVERIFIED_TITLE } from './premiumReasons';
import { usePurchaseFlow, type PurchaseFlow } from './usePurchaseFlow';

const PLAN_PICTURES = { monthly: 'seedling', yearly: 'sunflower', lifetime: 'crown' } as const;

export function PremiumScreen() {
  const premiumStatus = useAppSelector(selectPremiumStatus);
  const plan = useAppSelector((state) => state.device.entitlement.plan);
  const flow = usePurchaseFlow();

  if (premiumStatus === 'free') return <PlanOffer flow={flow} />;
  if (premiumStatus === 'unverified') {
    // No plans are offered, because a second subscription would be billed beside the first.
    return (
      <PremiumPage
        flow={flow}
        action={
          <Button
            label="Confirm now"
            icon="refresh-cw"
            isLoading={flow.isWaiting}
            onPress={flow.restore}
          />
        }
      >
        <MascotMessage
          pose="sleeping"
          title={UNVERIFIED_TITLE}
          message="Premium is paused after a week without the store. Nothing has been removed."
          isSmall
        />
      </PremiumPage>
    );
  }
  return (
    <PremiumPage flow={flow} action={<Button label="Done" onPress={navigateBack} />}>
      <MascotMessage
        pose="cheering"
        title="You have Premium"
        message={`${PLAN_NAMES[plan]} plan, for every child on this device.`}
        isSmall
      />
    </PremiumPage>
  );
}

function PlanOffer({ flow }: { flow: PurchaseFlow }) {
  const { billing } = useServices();
  const reason = premiumReasonSchema.safeParse(useLocalSearchParams().reason).data;
  const [result, setResult] = useState<ProductsResult>();
  const [chosenPlan, setChosenPlan] = useState<PaidPlan>('yearly');

  useEffect(() => {
    if (!result) void billing.getProducts().then(setResult);
  }, [billing, result]);

  if (result?.status === 'unavailable') {
    return (
      <PremiumPage
        flow={flow}
        action={<Button label="Try again" icon="refresh-cw" onPress={() => setResult(undefined)} />}
      >
        <MascotMessage
          pose="thinking"
          title="The store is unavailable"
          message="Check your connection. Everything free keeps working."
          isSmall
        />
      </PremiumPage>
    );
  }

  const selectedProduct =
    result?.products.find(({ plan }) => plan === chosenPlan) ?? result?.products[0];
  const action = selectedProduct && (
    <Button
      label={
        selectedProduct.isTrialEligible
          ? 'Start 7-day free trial'
          : `Buy for ${describePrice(selectedProduct)}`
      }
      isLoading={flow.isWaiting}
      onPress={() => flow.purchase(selectedProduct.plan)}
    />
  );
  return (
    <PremiumPage flow={flow} action={action}>
      <Card color={colors.rank.solid} style={styles.banner}>
        <Otto pose="cheering" size={64} />
        <Column isFlexible>
          <Text variant="bodyStrong" color={colors.textOnDark}>
            {reason ? PREMIUM_PROMPTS[reason].message : 'One plan for every child on this device.'}
          </Text>
        </Column>
      </Card>
      {result ? (
        result.products.map((product) => (
          <OptionCard
            key={product.plan}
            title={PLAN_NAMES[product.plan]}
            subtitle={describePrice(product)}
            picture={PLAN_PICTURES[product.plan]}
            isSelected={product === selectedProduct}
            onPress={() => setChosenPlan(product.plan)}
          />
        ))
      ) : (
        <Column gap={spacing.md} accessible aria-label="Loading plans">
          {PAID_PLANS.map((plan) => (
            <Skeleton key={plan} height={69} />
          ))}
        </Column>
      )}
    </PremiumPage>
  );
}

function PremiumPage({
  flow,
  action,
  children,
}: {
  flow: PurchaseFlow;
  action: ReactNode;
  children: ReactNode;
}) {
  return (
    <Screen
      header={<ScreenHeader title="Premium" onBack={navigateBack} />}
      footer={
        <>
          {flow.notice && <Notice {...flow.notice} />}
          {action}
        </>
      }
    >
      {children}
      <PremiumDetails onRestore={flow.restore} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
});
