import type { HistoryEntry } from '@/storage/historyEntry';

export type HistoryListItem =
  | { type: 'day'; key: string; date: Date }
  | {
      type: 'entry';
      key: string;
      entry: HistoryEntry;
      isFirst: boolean;
      isLast: boolean;
    };

/** Puts a heading before the entries of each local day. They are newest first. */
export function groupByDay(
  entries: readonly HistoryEntry[],
): HistoryListItem[] {
  const items: HistoryListItem[] = [];
  let dayStart: string | undefined;
  for (const entry of entries) {
    const isFirst = dayStart === undefined || entry.createdAt < dayStart;
    if (isFirst) {
      const date = new Date(entry.createdAt);
      date.setHours(0, 0, 0, 0);
      dayStart = date.toISOString();
      items.push({ type: 'day', key: dayStart, date });
    }
    const previousItem = items.at(-1);
    if (previousItem?.type === 'entry') previousItem.isLast = false;
    items.push({ type: 'entry', key: entry.id, entry, isFirst, isLast: true });
  }
  return items;
}
