import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useFileActions } from '@/hooks/useFileActions';
import { useHistoryEntries } from '@/hooks/useHistory';
import { useAppRuntime } from '@/services/AppRuntime';
import type { HistoryEntry } from '@/storage/historyEntry';
import {
  type BackupParseResult,
  formatBackup,
  formatHistoryCsv,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '@/storage/historyExport';

const EXPORT_FORMATS = {
  csv: { mime: 'text/csv', format: formatHistoryCsv },
  json: { mime: 'application/json', format: formatBackup },
};

export interface BackupActions {
  exportStarredCsv(): void;
  exportAllCsv(): void;
  exportBackup(): void;
  importBackup(): Promise<void>;
}

export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const { history, device } = useAppRuntime();
  const { showToast, showDialog, reportSaveFailure } = useFeedback();
  const entries = useHistoryEntries();
  const { saveFile, shareFile } = useFileActions();

  function exportEntries(
    selectedEntries: readonly HistoryEntry[],
    baseName: string,
    extension: keyof typeof EXPORT_FORMATS,
  ): void {
    if (selectedEntries.length === 0) {
      return showToast(t('backup.nothingToExport'));
    }
    const { mime, format } = EXPORT_FORMATS[extension];
    const date = new Date().toISOString().slice(0, 10);
    const name = `tolka-${baseName}-${date}.${extension}`;
    const file = { name, mime, text: format(selectedEntries) };
    showDialog({
      title: t('backup.fileReady'),
      message: name,
      actions: [
        { label: t('actions.saveToFolder'), onPress: () => saveFile(file) },
        {
          label: t('actions.share'),
          variant: 'secondary',
          onPress: () => shareFile(file),
        },
      ],
    });
  }

  async function pickBackup(): Promise<BackupParseResult | null> {
    // Providers disagree on the media type of JSON, so every file is offered.
    const file = await device.files.pick(['*/*']);
    if (!file) return null;
    try {
      if (file.sizeBytes > MAX_BACKUP_BYTES) return { type: 'invalid' };
      return parseBackup(await device.files.readBytes(file.uri));
    } finally {
      device.files.deleteTemporaryFile(file.uri);
    }
  }

  return {
    exportStarredCsv: () =>
      exportEntries(
        entries.filter(entry => entry.starred),
        'starred',
        'csv',
      ),
    exportAllCsv: () => exportEntries(entries, 'history', 'csv'),
    exportBackup: () => exportEntries(entries, 'backup', 'json'),

    async importBackup() {
      const backup = await pickBackup().catch(
        () => ({ type: 'invalid' }) as const,
      );
      if (!backup) return;
      if (backup.type !== 'valid') {
        const message = t(`backup.${backup.type}`);
        return showDialog({
          title: t('backup.failedTitle'),
          message,
          actions: [],
        });
      }
      await history.merge(backup.entries).then(count => {
        showToast(
          count > 0 ? t('backup.imported', { count }) : t('backup.nothingNew'),
        );
      }, reportSaveFailure);
    },
  };
}
