import { useLocalSearchParams } from 'expo-router';

import { useSystemDialog } from '@/components/gate/SystemDialogContext';
import { navigateBack } from '@/components/shell/navigation';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { LEGAL_PAGES } from '@/data/legal';

export function AboutScreen() {
  const { pageId } = useLocalSearchParams();
  const { system } = useServices();
  const runSystemDialog = useSystemDialog();
  const page = LEGAL_PAGES.find(({ id }) => id === pageId);
  if (!page) return <NotFoundScreen />;

  const url = page.urlSetting && system.appConfig[page.urlSetting];
  return (
    <Screen
      header={<ScreenHeader title={page.title} onBack={navigateBack} />}
      footer={
        url ? (
          <Button
            label="Read online"
            icon="external-link"
            variant="soft"
            onPress={() => runSystemDialog(() => system.openUrl(url))}
          />
        ) : undefined
      }
    >
      {page.sections.map(({ heading, text }) => (
        <Card key={heading} style={{ gap: spacing.xs }}>
          <SectionHeader title={heading} />
          <Text variant="caption" color={colors.textMuted}>
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
