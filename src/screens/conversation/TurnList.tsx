import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { UsersIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { spacing } from '@/theme';
import { TranslatedTurn } from '../shared/TranslatedTurn';
import type { Conversation } from './useConversation';

interface TurnListProps {
  conversation: Conversation;
  currentTurn: ReactNode;
}

export function TurnList({
  conversation: { turns, state },
  currentTurn,
}: TurnListProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd();

  if (turns.length === 0 && state.phase === 'idle') {
    return (
      <NoticeView
        icon={UsersIcon}
        title={t('conversation.emptyTitle')}
        message={t('conversation.emptyMessage')}
      />
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.turns}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      {turns.map(turn => (
        <TranslatedTurn
          key={turn.id}
          turn={turn}
          isReplayDisabled={state.phase === 'recording'}
        />
      ))}
      {currentTurn}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  turns: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
