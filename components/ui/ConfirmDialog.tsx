import type { ReactNode } from 'react';

import { Button } from './Button';
import { MascotMessage } from './MascotMessage';
import { Overlay } from './Overlay';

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
  return (
    <Overlay placement="center" onClose={onCancel}>
      <MascotMessage pose="thinking" title={title} message={message} isSmall />
      {children}
      <Button label={confirmLabel} variant="miss" onPress={onConfirm} />
      <Button label={cancelLabel} variant="soft" onPress={onCancel} />
    </Overlay>
  );
}
