import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticeCard } from '@/components/Notice';
import { ResultCard, ResultCardSkeleton } from '@/components/ResultCard';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import { useResultActions } from '@/hooks/useResultActions';
import { useRetryToast } from '@/hooks/useRetryToast';
import type { HistoryLink } from '@/hooks/useSavedTranslation';
import type { TextTranslation } from '@/hooks/useTextTranslation';
import { useTranslationNotices } from '@/hooks/useTranslationNotices';
import type { Translation } from '@/storage/historyEntry';

interface TranslationCardProps {
  translation: Translation;
  historyLink: HistoryLink;
}

export function TranslationCard({
  translation,
  historyLink,
}: TranslationCardProps): ReactElement {
  const actions = useResultActions(translation, historyLink);
  return <ResultCard content={translation} actions={actions} />;
}

interface TranslationOutcomeViewProps {
  textTranslation: TextTranslation;
  selection: LanguageSelection;
  /** While the user is typing, problems and announcements wait. */
  isTyping?: boolean;
}

/** The result card, its skeleton, or the reason that there is no result. */
export function TranslationOutcomeView({
  textTranslation: { outcome, translation, historyLink, retry },
  selection,
  isTyping = false,
}: TranslationOutcomeViewProps): ReactElement | null {
  const { t } = useTranslation();
  const notices = useTranslationNotices(selection);
  const hasFailed = outcome.status === 'failed' && !isTyping;
  useRetryToast(hasFailed ? outcome.error : null, retry);
  useAnnouncement(translation && !isTyping ? translation.resultText : null);

  if (outcome.status === 'translated') {
    return (
      <View style={outcome.isOutdated && styles.outdated}>
        <TranslationCard
          translation={outcome.translation}
          historyLink={historyLink}
        />
      </View>
    );
  }
  if (outcome.status === 'loading') {
    return <ResultCardSkeleton label={t('result.loading')} />;
  }
  if (isTyping || outcome.status === 'idle') return null;
  if (outcome.status === 'failed') {
    return <NoticeCard {...notices.describeFailure(outcome.error, retry)} />;
  }
  return <NoticeCard {...notices[outcome.status]} />;
}

const styles = StyleSheet.create({ outdated: { opacity: 0.85 } });
