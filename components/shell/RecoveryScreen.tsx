import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/MascotMessage';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import {
  DEVICE_FORMAT,
  LISTS_FORMAT,
  NewerVersionError,
  type DocumentReadError,
} from '@/store/persistence/documents';

type RecoveryScreenProps = {
  error: DocumentReadError;
  onRetry: () => Promise<void>;
  onStartAgain: () => Promise<void>;
};

const DOCUMENT_NAMES = { [DEVICE_FORMAT.key]: 'your settings', [LISTS_FORMAT.key]: 'your lists' };

export function RecoveryScreen({ error, onRetry, onStartAgain }: RecoveryScreenProps) {
  const [status, setStatus] = useState<'idle' | 'confirming' | 'loading' | 'failed'>('idle');
  const documentName = DOCUMENT_NAMES[error.key] ?? "this child's progress";

  async function runRecovery(recover: () => Promise<void>): Promise<void> {
    setStatus('loading');
    await recover();
    // A successful recovery unmounts this screen.
    setStatus('failed');
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label="Retry"
            icon="refresh-cw"
            isLoading={status === 'loading'}
            onPress={() => runRecovery(onRetry)}
          />
          <Button
            label="Start again"
            variant="link"
            isSmall
            isDisabled={status === 'loading'}
            onPress={() => setStatus('confirming')}
          />
        </>
      }
    >
      <EmptyState
        pose="thinking"
        title={`Otto can't open ${documentName}`}
        message={
          error.cause instanceof NewerVersionError
            ? 'A newer version of Spellcomb saved this. Update the app to open it.'
            : 'Nothing has been erased. Trying again often helps.'
        }
      >
        {status === 'failed' && (
          <Notice
            tone="miss"
            icon="alert-circle"
            message="That didn't work. Restart your device, then try again."
          />
        )}
      </EmptyState>
      {status === 'confirming' && (
        <ConfirmDialog
          title="Start again?"
          message={`Spellcomb will open without ${documentName}. The unreadable copy stays on this device.`}
          confirmLabel="Yes, start again"
          cancelLabel="Cancel"
          onConfirm={() => runRecovery(onStartAgain)}
          onCancel={() => setStatus('idle')}
        />
      )}
    </Screen>
  );
}
