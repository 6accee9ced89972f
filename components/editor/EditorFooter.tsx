import { Button } from '@/components/ui/Button';
import { ContinueButton } from '@/components/ui/ContinueButton';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors, spacing } from '@/constants/tokens';
import { formatCount } from '@/domain/format';

import { draftActions, type DraftDispatch } from './listDraft';

type EditorFooterProps = {
  pendingText: string;
  nameError: string | undefined;
  validRowCount: number;
  flaggedRowCount: number;
  dispatchDraft: DraftDispatch;
  onSave: () => void;
  onPractice: () => void;
};

export function EditorFooter({
  pendingText,
  nameError,
  validRowCount,
  flaggedRowCount,
  dispatchDraft,
  onSave,
  onPractice,
}: EditorFooterProps) {
  const { isShort } = useLayoutMetrics();
  if (pendingText.trim() !== '') {
    return (
      <Button
        label="Add these words"
        icon="plus"
        isSmall={isShort}
        onPress={() => dispatchDraft(draftActions.textPasted(pendingText))}
      />
    );
  }

  const isDisabled = validRowCount === 0 || nameError !== undefined;
  const rowWarning =
    flaggedRowCount > 0
      ? `${formatCount(flaggedRowCount, 'row')} in red won't be saved.`
      : undefined;
  const warning = nameError ?? rowWarning;
  return (
    <>
      {warning !== undefined && <SaveWarning message={warning} />}
      <Row gap={spacing.sm}>
        <ContinueButton
          label="Save"
          variant="soft"
          isDisabled={isDisabled}
          onPress={onSave}
          style={{ paddingHorizontal: spacing.xl }}
        />
        <Column isFlexible>
          <ContinueButton label="Practice this list" isDisabled={isDisabled} onPress={onPractice} />
        </Column>
      </Row>
    </>
  );
}

function SaveWarning({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text variant="small" color={colors.miss.text} isCentered>
      {message}
    </Text>
  );
}
