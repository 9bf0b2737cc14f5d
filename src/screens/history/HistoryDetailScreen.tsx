import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ClockCounterClockwiseIcon, TrashIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { useHistoryActions, useHistoryEntry } from '@/hooks/useHistory';
import { goBack, openTab } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import type { HistoryEntry } from '@/storage/historyEntry';
import { useTheme } from '@/theme';
import { DocumentReader } from '../shared/DocumentReader';
import { getDisplayMode } from '../shared/HistoryRow';
import { ScrollContent } from '../shared/layout';
import { ListSkeleton } from '../shared/ListSkeleton';
import { Screen } from '../shared/Screen';
import { SourceCard } from '../shared/SourceCard';
import { TranslatedTurn } from '../shared/TranslatedTurn';
import { TranslationCard } from '../shared/TranslationOutcomeView';
import { ConversationActions } from './ConversationActions';

function EntryDetail({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const { language } = useTheme();
  const { setStarred, deleteEntry } = useHistoryActions();
  const { conversation } = entry;
  const historyLink = {
    isStarred: entry.starred,
    saveOnce() {},
    toggleStar: () => setStarred(entry, !entry.starred),
  };
  const timestamp = new Date(entry.createdAt).toLocaleString(language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

  return (
    <Screen
      footer={
        conversation && (
          <ConversationActions entry={entry} historyLink={historyLink} />
        )
      }
    >
      <StackHeader title={t(`modes.${getDisplayMode(entry)}`)} onLeave={goBack}>
        <IconButton
          label={t('actions.delete')}
          icon={TrashIcon}
          onPress={() => deleteEntry(entry, goBack)}
        />
      </StackHeader>
      {entry.mode === 'document' ? (
        <DocumentReader translation={entry} historyLink={historyLink} />
      ) : (
        <ScrollContent>
          {conversation ? (
            conversation.turns.map(turn => (
              <TranslatedTurn key={turn.id} turn={turn} />
            ))
          ) : (
            <>
              <SourceCard
                text={entry.sourceText}
                sourceLang={entry.sourceLang}
                detectedLang={entry.detectedLang}
              />
              <TranslationCard translation={entry} historyLink={historyLink} />
            </>
          )}
          <AppText variant="caption" color="textSecondary" isCentered>
            {timestamp}
          </AppText>
        </ScrollContent>
      )}
    </Screen>
  );
}

export function HistoryDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useHistoryEntry(id);
  const status = useStore(useAppRuntime().history.store, state => state.status);
  if (entry) return <EntryDetail entry={entry} />;
  return (
    <Screen>
      <StackHeader onLeave={goBack} />
      {status === 'loading' ? (
        <ListSkeleton label={t('tabs.history')} />
      ) : (
        <NoticeView
          icon={ClockCounterClockwiseIcon}
          title={t('history.missingTitle')}
          message={t('history.missingMessage')}
          actions={[
            { label: t('tabs.history'), onPress: () => openTab('/history') },
          ]}
        />
      )}
    </Screen>
  );
}
