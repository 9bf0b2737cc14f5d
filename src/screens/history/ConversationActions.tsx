import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultActionRow } from '@/components/ResultCard';
import { usePlayback } from '@/hooks/usePlayback';
import { useResultActions } from '@/hooks/useResultActions';
import type { HistoryLink } from '@/hooks/useSavedTranslation';
import type { ConversationTurn, HistoryEntry } from '@/storage/historyEntry';
import { spacing } from '@/theme';

function formatTranscript(turns: readonly ConversationTurn[]): string {
  return turns
    .map(turn => `${turn.sourceText}\n${turn.resultText}`)
    .join('\n\n');
}

interface ConversationActionsProps {
  entry: HistoryEntry;
  historyLink: HistoryLink;
}

/** Copy and Share take both languages; Speak reads the conversation in one. */
export function ConversationActions({
  entry,
  historyLink,
}: ConversationActionsProps): ReactElement {
  const transcript = formatTranscript(entry.conversation?.turns ?? []);
  const actions = useResultActions(
    { ...entry, resultText: transcript },
    historyLink,
  );
  const playback = usePlayback({
    text: entry.resultText,
    language: entry.targetLang,
  });
  return (
    <View style={styles.row}>
      <ResultActionRow actions={{ ...actions, playback }} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.sm } });
