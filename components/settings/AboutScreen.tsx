import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSystemDialog } from '@/components/gate/SystemDialogContext';
import { navigateBack } from '@/components/shell/navigation';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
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
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const page = LEGAL_PAGES.find(({ id }) => id === pageId);
  if (!page) return <NotFoundScreen />;

  const url = page.urlSetting && system.appConfig[page.urlSetting];

  function openPage(pageUrl: string): void {
    setHasOpenFailed(false);
    runSystemDialog(() => system.openUrl(pageUrl)).catch(() => setHasOpenFailed(true));
  }

  return (
    <Screen
      header={<ScreenHeader title={page.title} onBack={navigateBack} />}
      footer={
        url ? (
          <>
            {hasOpenFailed && (
              <Notice
                tone="miss"
                icon="alert-circle"
                message="This device couldn't open the browser."
              />
            )}
            <Button
              label="Read online"
              icon="external-link"
              variant="soft"
              onPress={() => openPage(url)}
            />
          </>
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
