import { FlashList } from '@shopify/flash-list';
import type { PhraseCategory } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WifiSlashIcon } from '@/components/icons';
import { ListCell } from '@/components/ListCell';
import { NoticeView } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useAppStatus';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import { usePhraseDownload } from '@/hooks/usePhraseDownload';
import { useTranslationNotices } from '@/hooks/useTranslationNotices';
import { LIST_CONTENT_STYLE } from '../shared/layout';
import { ListSkeleton } from '../shared/ListSkeleton';
import { NoSearchResults } from '../shared/NoSearchResults';
import { OfflineStatus } from './OfflineStatus';
import { PhraseRow } from './PhraseRow';
import { filterPhrases, useSavedPhrases } from './savedPhrases';

interface PhraseListProps {
  selection: LanguageSelection;
  category: PhraseCategory;
  query: string;
  onClearQuery(): void;
}

export function PhraseList({
  selection,
  category,
  query,
  onClearQuery,
}: PhraseListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const notices = useTranslationNotices(selection);
  const { target } = selection.pair;
  const { error, isFetching, refetch } = usePhraseDownload(target);
  const { phrases, savedCategoryCount } = useSavedPhrases(target);
  const shownPhrases = filterPhrases(phrases, category, query);

  if (shownPhrases.length > 0) {
    return (
      <FlashList
        // Each category and search starts at the top.
        key={`${category}/${query}`}
        data={shownPhrases}
        keyExtractor={phrase => phrase.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <OfflineStatus
            savedCategoryCount={savedCategoryCount}
            isDownloading={isFetching && isOnline}
          />
        }
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={item === shownPhrases.at(-1)}>
            <PhraseRow translation={item.translation} />
          </ListCell>
        )}
      />
    );
  }
  if (query.trim() && savedCategoryCount > 0) {
    return <NoSearchResults onClear={onClearQuery} />;
  }
  if (!isOnline) {
    return (
      <NoticeView
        icon={WifiSlashIcon}
        title={t('phrasebook.notSavedTitle')}
        message={t('phrasebook.notSavedMessage')}
        actions={[
          { label: t('languages.choose'), onPress: selection.chooseTarget },
        ]}
      />
    );
  }
  if (error && !isFetching) {
    return <NoticeView {...notices.describeFailure(error, refetch)} />;
  }
  return <ListSkeleton label={t('result.loading')} />;
}
