import difference from 'lodash/difference';
import { useRef, useState } from 'react';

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
import { DocumentReadError } from '@/store/persistence/documents';
import { selectToday } from '@/store/selectors/base';
import { selectRecordingFiles } from '@/store/selectors/lists';

export type BackupStatus =
  | BackupError
  | 'exportTooLarge'
  | 'exportUnreadable'
  | 'exportFailed'
  | 'restoreFailed'
  | 'restored';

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
  const isTaskRunning = useRef(false);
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

  async function writeBackup(backup: Backup): Promise<boolean> {
    for (const [fileName, content] of Object.entries(backup.recordings))
      recordingFiles.writeBase64(fileName, content);
    return replaceDocuments((documents) => createRestoreEntries(documents, backup));
  }

  async function restoreBackup(backup: Backup): Promise<BackupStatus> {
    setPendingBackup(undefined);
    const currentFiles = selectRecordingFiles(store.getState());
    const backupFiles = Object.keys(backup.recordings);
    const isRestored = await writeBackup(backup).catch(() => false);
    const unusedFiles = isRestored
      ? difference(currentFiles, backupFiles)
      : difference(backupFiles, currentFiles);
    for (const fileName of unusedFiles) recordingFiles.deleteFile(fileName);
    return isRestored ? 'restored' : 'restoreFailed';
  }

  /** Ignores an overlapping call, because the system rejects a second share sheet or file picker. */
  async function runTask(
    task: () => Promise<BackupStatus | undefined>,
    failureStatus: BackupStatus,
  ): Promise<void> {
    if (isTaskRunning.current) return;
    isTaskRunning.current = true;
    setStatus(undefined);
    const describeFailure = (error: unknown): BackupStatus =>
      error instanceof DocumentReadError ? 'exportUnreadable' : failureStatus;
    setStatus(await task().catch(describeFailure));
    isTaskRunning.current = false;
  }

  return {
    status,
    pendingBackup,
    exportBackup: () => void runTask(exportBackup, 'exportFailed'),
    pickBackup: () => void runTask(pickBackup, 'restoreFailed'),
    restoreBackup: (backup) => void runTask(() => restoreBackup(backup), 'restoreFailed'),
    cancelRestore: () => setPendingBackup(undefined),
  };
}
