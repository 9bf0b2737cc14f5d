import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ListCell } from '@/components/ListCell';
import type { HistoryEntry } from '@/storage/historyEntry';
import { LIST_CONTENT_STYLE } from '../shared/layout';
import { DayHeading } from './DayHeading';
import { groupByDay, type HistoryListItem } from './groupByDay';
import { SwipeableHistoryRow } from './SwipeableHistoryRow';

function renderItem({
  item,
  index,
}: ListRenderItemInfo<HistoryListItem>): ReactElement {
  if (item.type === 'day') {
    return <DayHeading date={item.date} isFirst={index === 0} />;
  }
  return (
    <ListCell isFirst={item.isFirst} isLast={item.isLast}>
      <SwipeableHistoryRow entry={item.entry} />
    </ListCell>
  );
}

export function HistoryList({
  entries,
}: {
  entries: readonly HistoryEntry[];
}): ReactElement {
  const items = useMemo(() => groupByDay(entries), [entries]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // Otherwise a new entry is inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
