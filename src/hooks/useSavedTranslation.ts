import { useState } from 'react';
import type { HistoryEntry, Translation } from '@/storage/historyEntry';
import { useHistoryActions, useHistoryEntry } from './useHistory';

/** What a result card needs to know of the history. */
export interface HistoryLink {
  isStarred: boolean;
  /** Saves unless this translation has been saved before, even if since deleted. */
  saveOnce(): void;
  toggleStar(): void;
}

export interface SavedTranslation extends HistoryLink {
  /** Saves as a new request, to which the 60-second rule applies. */
  saveAgain(): void;
}

/** Links a translation on screen to the history entry that it becomes. */
export function useSavedTranslation(
  translation: Translation | null,
): SavedTranslation {
  const { record, saveAndStar, setStarred } = useHistoryActions();
  const [link, setLink] = useState<{ translation: Translation; id: string }>();
  // The same object can come back from the query cache as a new request.
  if (link && link.translation !== translation) setLink(undefined);
  const savedId = link?.translation === translation ? link.id : null;
  const savedEntry = useHistoryEntry(savedId);

  async function saveTranslation(): Promise<HistoryEntry | void> {
    if (!translation) return;
    const entry = await record(translation);
    if (entry) setLink({ translation, id: entry.id });
    return entry;
  }

  return {
    isStarred: savedEntry?.starred ?? false,
    saveOnce() {
      if (!savedId) void saveTranslation();
    },
    saveAgain: () => void saveTranslation(),
    toggleStar() {
      if (savedEntry) setStarred(savedEntry, !savedEntry.starred);
      else saveAndStar(saveTranslation);
    },
  };
}
