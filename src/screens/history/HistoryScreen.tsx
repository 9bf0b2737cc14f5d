import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { StarIcon, TrashIcon, WarningCircleIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { useDraft } from '@/hooks/useDraft';
import { useFeedback } from '@/hooks/useFeedback';
import { useHistoryActions } from '@/hooks/useHistory';
import { useAppRuntime } from '@/services/AppRuntime';
import { indexHistory, searchHistory } from '@/storage/searchHistory';
import { spacing } from '@/theme';
import { Toolbar } from '../shared/layout';
import { ListSkeleton } from '../shared/ListSkeleton';
import { NoSearchResults } from '../shared/NoSearchResults';
import { Screen } from '../shared/Screen';
import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './HistoryList';

function ClearHistoryButton(): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { removeEntries } = useHistoryActions();
  const confirmation = t('history.cleared');

  function confirmClear(): void {
    showDialog({
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      actions: [
        {
          label: t('history.clearKeepStarred'),
          onPress: () => removeEntries(entry => !entry.starred, confirmation),
        },
        {
          label: t('history.clearEverything'),
          variant: 'danger',
          onPress: () => removeEntries(() => true, confirmation),
        },
      ],
    });
  }

  return (
    <IconButton
      label={t('history.clearAll')}
      icon={TrashIcon}
      onPress={confirmClear}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { history } = useAppRuntime();
  const { status, entries } = useStore(history.store);
  const [query, setQuery] = useDraft('history');
  const [isStarredOnly, setIsStarredOnly] = useState(false);
  const deferredQuery = useDeferredValue(query);

  const filteredEntries = useMemo(
    () => (isStarredOnly ? entries.filter(entry => entry.starred) : entries),
    [entries, isStarredOnly],
  );
  const matchingEntries = useMemo(
    () => searchHistory(filteredEntries, deferredQuery),
    [filteredEntries, deferredQuery],
  );

  function renderContent(): ReactElement {
    if (status === 'loading') return <ListSkeleton label={t('tabs.history')} />;
    if (status === 'failed') {
      return (
        <NoticeView
          icon={WarningCircleIcon}
          title={t('history.loadFailedTitle')}
          message={t('errors.failedMessage')}
          actions={[
            { label: t('actions.retry'), onPress: () => history.load() },
          ]}
        />
      );
    }
    if (filteredEntries.length === 0) {
      return <EmptyHistory isStarredOnly={isStarredOnly} />;
    }
    if (matchingEntries.length === 0) {
      return <NoSearchResults onClear={() => setQuery('')} />;
    }
    // The key makes each search and filter start at the top.
    const listKey = `${isStarredOnly}/${deferredQuery}`;
    return <HistoryList key={listKey} entries={matchingEntries} />;
  }

  return (
    <Screen isTab>
      <TabHeader title={t('tabs.history')}>
        {entries.length > 0 && <ClearHistoryButton />}
      </TabHeader>
      <Toolbar>
        <SearchField
          label={t('history.search')}
          value={query}
          onFocus={() => indexHistory(entries)}
          onChangeText={setQuery}
        />
        <View role="radiogroup" style={styles.filters}>
          <Chip
            label={t('history.all')}
            isSelected={!isStarredOnly}
            onPress={() => setIsStarredOnly(false)}
          />
          <Chip
            label={t('history.starred')}
            icon={StarIcon}
            isSelected={isStarredOnly}
            onPress={() => setIsStarredOnly(true)}
          />
        </View>
      </Toolbar>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
