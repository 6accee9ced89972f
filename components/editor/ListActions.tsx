import { useState } from 'react';

import { GatedSheet } from '@/components/gate/GatedSheet';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { formatWordListText } from '@/domain/wordListText';
import type { ListContent } from '@/store/thunks/lists';

type ListActionsProps = { getContent: () => ListContent; onDelete: () => void };

export function ListActions({ getContent, onDelete }: ListActionsProps) {
  const { sharing } = useServices();
  const [overlay, setOverlay] = useState<'share' | 'shareFailed' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);

  function shareList(): void {
    const { name, words } = getContent();
    sharing
      .shareText(formatWordListText(name, words))
      .then(closeOverlay, () => setOverlay('shareFailed'));
  }

  return (
    <Row gap={spacing.sm}>
      <IconButton icon="share" label="Share list" onPress={() => setOverlay('share')} />
      <IconButton icon="trash-2" label="Delete list" onPress={() => setOverlay('delete')} />
      {(overlay === 'share' || overlay === 'shareFailed') && (
        <GatedSheet title="Share this list" onClose={closeOverlay}>
          <Text color={colors.textMuted}>
            Send the words and definitions as a message. Anyone with Spellcomb can paste it into a
            new list.
          </Text>
          {overlay === 'shareFailed' && (
            <Notice
              tone="miss"
              icon="alert-circle"
              message="Sharing didn't open. Please try again."
            />
          )}
          <Button label="Share as text" icon="share" onPress={shareList} />
        </GatedSheet>
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this list?"
          message="Its words and recordings are removed. Honey and totals stay."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={() => {
            closeOverlay();
            onDelete();
          }}
          onCancel={closeOverlay}
        />
      )}
    </Row>
  );
}
