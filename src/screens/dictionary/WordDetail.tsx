import { AUTO_DETECT } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MagnifyingGlassIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { ResultCardSkeleton } from '@/components/ResultCard';
import { Skeleton } from '@/components/Skeleton';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useSubmitHomeText } from '@/hooks/useDraft';
import { useWrittenLanguages } from '@/hooks/useLanguageSelection';
import { useRetryToast } from '@/hooks/useRetryToast';
import { useTranslationNotices } from '@/hooks/useTranslationNotices';
import { openTab } from '@/navigation/actions';
import { getFailureReason } from '@/services/ApiError';
import { changeSource } from '@/text/languagePair';
import { ScrollContent } from '../shared/layout';
import { HeadwordCard } from './HeadwordCard';
import { MeaningCard } from './MeaningCard';
import { useWordLookup } from './useWordLookup';

export function WordDetail({ word }: { word: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const selection = useWrittenLanguages();
  const notices = useTranslationNotices(selection);
  const submitHomeText = useSubmitHomeText();
  const { data: entry, error, refetch } = useWordLookup(word);
  const retry = (): void => void refetch();
  useRetryToast(error, retry);

  function translateText(text: string, source: string): void {
    const { pair, setPair } = selection;
    if (pair.source !== AUTO_DETECT) setPair(changeSource(pair, source));
    submitHomeText(text);
    openTab('/');
  }

  if (entry) {
    return (
      <ScrollContent keyboardDismissMode="on-drag">
        <HeadwordCard
          entry={entry}
          onTranslate={() => translateText(entry.word, 'en')}
        />
        {entry.meanings.map((meaning, index) => (
          <MeaningCard key={index} meaning={meaning} />
        ))}
      </ScrollContent>
    );
  }
  if (getFailureReason(error) === 'word_not_found') {
    const onPress = (): void => translateText(word, AUTO_DETECT);
    return (
      <NoticeView
        icon={MagnifyingGlassIcon}
        title={t('dictionary.notFoundTitle')}
        message={t('dictionary.notFoundMessage')}
        actions={[{ label: t('dictionary.translateWord'), onPress }]}
      />
    );
  }
  if (!isOnline) return <NoticeView {...notices.offline} />;
  if (error) {
    return (
      <NoticeView
        {...notices.describeFailure(error, retry)}
        title={t('dictionary.failedTitle')}
      />
    );
  }
  return (
    <ScrollContent>
      <ResultCardSkeleton label={t('dictionary.loading')} />
      <Card>
        <Skeleton
          label={t('dictionary.loading')}
          lineWidths={['30%', '95%', '70%', '85%', '50%']}
        />
      </Card>
    </ScrollContent>
  );
}
