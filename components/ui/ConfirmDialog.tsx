import type { ReactNode } from 'react';

import { Button } from './Button';
import { MascotMessage } from './MascotMessage';
import { Overlay } from './Overlay';
import { useLayoutMetrics } from './useLayoutMetrics';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { isShort } = useLayoutMetrics();
  return (
    <Overlay placement="center" onClose={onCancel}>
      <MascotMessage pose="thinking" title={title} message={message} isSmall />
      {children}
      <Button label={confirmLabel} variant="miss" isSmall={isShort} onPress={onConfirm} />
      <Button label={cancelLabel} variant="soft" isSmall={isShort} onPress={onCancel} />
    </Overlay>
  );
}
