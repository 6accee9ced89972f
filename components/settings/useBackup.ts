import { useState } from 'react';

import { useSystemDialog } from '@/components/gate/SystemDialogContext';
import { usePersistence } from '@/components/shell/PersistenceContext';
import { useServices } from '@/components/shell/ServicesContext';
import { useAppStore } from '@/store/hooks';
import {
  createBackupText,
  createRestoreEntries,
  readBackup,
  type Backup,
  type BackupError,
} from '@/store/persistence/backup';
import { selectToday } from '@/store/selectors/base';
import { selectRecordingFiles } from '@/store/selectors/lists';

export type BackupStatus =
  BackupError | 'exportTooLarge' | 'exportFailed' | 'restoreFailed' | 'restored';

type BackupFlow = {
  status: BackupStatus | undefined;
  /** A valid backup that awaits confirmation. */
  pendingBackup: Backup | undefined;
  exportBackup: () => void;
  pickBackup: () => void;
  restoreBackup: (backup: Backup) => void;
  cancelRestore: () => void;
};

export function useBackup(): BackupFlow {
  const services = useServices();
  const store = useAppStore();
  const { replaceDocuments } = usePersistence();
  const runSystemDialog = useSystemDialog();
  const [status, setStatus] = useState<BackupStatus>();
  const [pendingBackup, setPendingBackup] = useState<Backup>();
  const { sharing, recordingFiles } = services;

  async function exportBackup(): Promise<BackupStatus | undefined> {
    const text = await createBackupText(store.getState(), services);
    if (text === undefined) return 'exportTooLarge';
    await runSystemDialog(() =>
      sharing.shareJsonFile(`spellcomb-${selectToday(store.getState())}.json`, text),
    );
    return undefined;
  }

  async function pickBackup(): Promise<BackupStatus | undefined> {
    const file = await runSystemDialog(sharing.pickFile);
    if (!file) return undefined;
    const result = await readBackup(file);
    if ('error' in result) return result.error;
    setPendingBackup(result.backup);
    return undefined;
  }

  async function restoreBackup(backup: Backup): Promise<BackupStatus> {
    setPendingBackup(undefined);
    const obsoleteFiles = selectRecordingFiles(store.getState()).filter(
      (fileName) => !(fileName in backup.recordings),
    );
    for (const [fileName, content] of Object.entries(backup.recordings))
      recordingFiles.writeBase64(fileName, content);
    if (!(await replaceDocuments((documents) => createRestoreEntries(documents, backup))))
      return 'restoreFailed';
    for (const fileName of obsoleteFiles) recordingFiles.deleteFile(fileName);
    return 'restored';
  }

  return {
    status,
    pendingBackup,
    exportBackup: () => exportBackup().then(setStatus, () => setStatus('exportFailed')),
    pickBackup: () => pickBackup().then(setStatus, () => setStatus('restoreFailed')),
    restoreBackup: (backup) =>
      restoreBackup(backup).then(setStatus, () => setStatus('restoreFailed')),
    cancelRestore: () => setPendingBackup(undefined),
  };
}
