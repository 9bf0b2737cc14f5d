import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppRuntime } from '@/services/AppRuntime';
import type { HistoryEntry, Translation } from '@/storage/historyEntry';
import { useFeedback } from './useFeedback';
import { useUpdateSettings } from './useSettings';

export function useHistoryEntries(): readonly HistoryEntry[] {
  return useStore(useAppRuntime().history.store, state => state.entries);
}

export function useHistoryEntry(id: string | null): HistoryEntry | undefined {
  return useStore(useAppRuntime().history.store, ({ entries }) =>
    entries.find(entry => entry.id === id),
  );
}

/** Each action tells the user of its own failure, and never rejects. */
export interface HistoryActions {
  /** Resolves with nothing if the history is off or the write fails. */
  record(translation: Translation): Promise<HistoryEntry | void>;
  /** Runs `action` at once, or after the user agrees to turn the history on. */
  requireHistory(action: () => void): void;
  setStarred(entry: HistoryEntry, starred: boolean): void;
  /** Stars the entry that `save` creates, which requires the history. */
  saveAndStar(save: () => Promise<HistoryEntry | void>): void;
  /** Removes the matching entries, and offers to undo that. */
  removeEntries(
    predicate: (entry: HistoryEntry) => boolean,
    confirmation: string,
  ): Promise<void>;
  /** Asks first if the entry is starred. */
  deleteEntry(entry: HistoryEntry, onConfirm?: () => void): void;
}

export function useHistoryActions(): HistoryActions {
  const { t } = useTranslation();
  const { history, settings } = useAppRuntime();
  const { showToast, showDialog, reportSaveFailure } = useFeedback();
  const updateSettings = useUpdateSettings();

  return useMemo(() => {
    const isEnabled = (): boolean => settings.store.getState().historyEnabled;

    const actions: HistoryActions = {
      async record(translation) {
        if (!isEnabled()) return;
        return history.record(translation).catch(reportSaveFailure);
      },

      requireHistory(action) {
        if (isEnabled()) return action();
        const enableHistory = (): void => {
          updateSettings({ historyEnabled: true });
          action();
        };
        showDialog({
          title: t('history.offTitle'),
          message: t('history.offMessage'),
          actions: [{ label: t('history.turnOn'), onPress: enableHistory }],
        });
      },

      setStarred({ id }, starred) {
        const message = starred ? t('toasts.starred') : t('toasts.unstarred');
        history
          .setStarred(id, starred)
          .then(() => showToast(message), reportSaveFailure);
      },

      saveAndStar: save =>
        actions.requireHistory(async () => {
          const entry = await save();
          if (entry) actions.setStarred(entry, true);
        }),

      removeEntries: (predicate, confirmation) =>
        history.remove(predicate).then(removed => {
          showToast(confirmation, {
            label: t('actions.undo'),
            onPress: () => void history.merge(removed).catch(reportSaveFailure),
          });
        }, reportSaveFailure),

      deleteEntry({ id, starred }, onConfirm) {
        const onPress = (): void => {
          onConfirm?.();
          void actions.removeEntries(
            entry => entry.id === id,
            t('history.deleted'),
          );
        };
        if (!starred) return onPress();
        showDialog({
          title: t('history.deleteStarredTitle'),
          actions: [{ label: t('actions.delete'), variant: 'danger', onPress }],
        });
      },
    };
    return actions;
  }, [
    t,
    history,
    settings,
    showToast,
    showDialog,
    reportSaveFailure,
    updateSettings,
  ]);
}
