import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { RowGroup, ValueRow } from '@/components/ui/RowGroup';
import { formatDate } from '@/domain/calendar';
import { formatCount } from '@/domain/format';
import { getDisplayName } from '@/domain/profileIndex';
import type { Documents } from '@/store/createStore';
import { useAppStore } from '@/store/hooks';
import { MAX_BACKUP_MEGABYTES } from '@/store/persistence/backup';
import { selectRecordingFiles } from '@/store/selectors/lists';

import { useBackup, type BackupStatus } from './useBackup';

const ERROR_MESSAGES: Record<Exclude<BackupStatus, 'restored'>, string> = {
  foreign: "That file isn't a Spellcomb backup. Nothing was changed.",
  damaged: 'That backup is cut short or damaged. Nothing was changed.',
  newerVersion: 'That backup is from a newer Spellcomb. Update the app, then try again.',
  tooLarge: `That file is over ${MAX_BACKUP_MEGABYTES} MB, too large for a backup. Nothing was changed.`,
  exportTooLarge: `The backup would be over ${MAX_BACKUP_MEGABYTES} MB. Delete some old lists with recordings first.`,
  exportUnreadable:
    "One child's progress can't be read. Switch to that child to repair it, then try again.",
  exportFailed: "The backup couldn't be made. Check that this device has free space.",
  restoreFailed: "The backup couldn't be restored. Check that this device has free space.",
};

function describeContents(documents: Pick<Documents, 'device' | 'lists'>): string {
  const names = documents.device.profileIndex.identities.map(getDisplayName).join(', ');
  const listCount = formatCount(documents.lists.wordLists.length, 'list');
  const recordingCount = formatCount(selectRecordingFiles(documents).length, 'recording');
  return `${listCount}, ${recordingCount} and the progress of ${names}`;
}

export function BackupSettings() {
  const store = useAppStore();
  const { status, pendingBackup, exportBackup, pickBackup, restoreBackup, cancelRestore } =
    useBackup();
  return (
    <>
      <RowGroup title="Your data">
        <ValueRow
          icon="upload"
          title="Save a backup"
          description="Lists, recordings and every child's progress."
          onPress={exportBackup}
        />
        <ValueRow icon="download" title="Restore a backup" onPress={pickBackup} />
      </RowGroup>
      {status === 'restored' && (
        <Notice tone="correct" icon="check-circle" message="The backup is restored." />
      )}
      {status && status !== 'restored' && (
        <Notice tone="miss" icon="alert-circle" message={ERROR_MESSAGES[status]} />
      )}
      {pendingBackup && (
        <ConfirmDialog
          title="Restore this backup?"
          message={`It was made on ${formatDate(pendingBackup.date, 'MMMM D, YYYY')}.`}
          confirmLabel="Replace and restore"
          cancelLabel="Cancel"
          onConfirm={() => restoreBackup(pendingBackup)}
          onCancel={cancelRestore}
        >
          <Notice
            tone="correct"
            icon="download"
            message={`Restores ${describeContents(pendingBackup)}.`}
          />
          <Notice
            tone="miss"
            icon="trash-2"
            message={`Replaces your settings, ${describeContents(store.getState())}.`}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
