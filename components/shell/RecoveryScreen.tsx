import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/MascotMessage';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ProfileId } from '@/domain/profileIndex';
import {
  DEVICE_FORMAT,
  LISTS_FORMAT,
  NewerVersionError,
  type DocumentReadError,
} from '@/store/persistence/documents';
import {
  findSiblingId,
  reopenWithoutDocument,
  reopenWithProfile,
  tryOpenStore,
  type OpenResult,
} from '@/store/persistence/reopenStore';

import { useServices } from './ServicesContext';

type RecoveryScreenProps = {
  error: DocumentReadError;
  onReopened: (result: OpenResult) => void;
};

const DOCUMENT_NAMES = { [DEVICE_FORMAT.key]: 'your settings', [LISTS_FORMAT.key]: 'your lists' };

export function RecoveryScreen({ error, onReopened }: RecoveryScreenProps) {
  const services = useServices();
  const [siblingId, setSiblingId] = useState<ProfileId>();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'loading' | 'failed'>('idle');
  const documentName = DOCUMENT_NAMES[error.key] ?? "this child's progress";

  useEffect(() => {
    void findSiblingId(services, error.key).then(setSiblingId);
  }, [services, error.key]);

  async function runRecovery(pendingResult: Promise<OpenResult>): Promise<void> {
    setStatus('loading');
    onReopened(await pendingResult);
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
            onPress={() => void runRecovery(tryOpenStore(services))}
          />
          {siblingId && (
            <Button
              label="Switch child"
              variant="soft"
              isSmall
              isDisabled={status === 'loading'}
              onPress={() => void runRecovery(reopenWithProfile(services, error.key, siblingId))}
            />
          )}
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
          onConfirm={() => void runRecovery(reopenWithoutDocument(services, error.key))}
          onCancel={() => setStatus('idle')}
        />
      )}
    </Screen>
  );
}
