import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { UserText } from '@/components/UserText';
import { useLanguageStrings } from '@/i18n/useLanguageStrings';
import type { ConversationSide } from '@/storage/historyEntry';
import { getResultTextSize, spacing } from '@/theme';
import { getTurnText } from './conversationSession';
import { SideButton, type SideControl } from './SideButton';
import type { Conversation } from './useConversation';

interface FaceToFaceHalfProps {
  side: ConversationSide;
  control: SideControl;
  conversation: Conversation;
  currentTurn: ReactNode;
}

/** One person's half of the screen, in their language. Side B's is upside down. */
export function FaceToFaceHalf({
  side,
  control,
  conversation: { state, turns },
  currentTurn,
}: FaceToFaceHalfProps): ReactElement {
  const t = useLanguageStrings(control.language);
  const lastTurn = turns.at(-1);

  function renderText(): ReactNode {
    if ('turn' in state && state.turn.side === side) return currentTurn;
    if (!lastTurn) {
      return (
        t && (
          <UserText
            text={t('conversation.emptyMessage')}
            language={control.language}
            size="large"
            color="textSecondary"
          />
        )
      );
    }
    const { text, language } = getTurnText(lastTurn, side);
    const isOwnTurn = lastTurn.side === side;
    return (
      <UserText
        text={text}
        language={language}
        size={isOwnTurn ? 'medium' : getResultTextSize(text)}
        color={isOwnTurn ? 'textSecondary' : 'text'}
      />
    );
  }

  return (
    <View style={[styles.half, side === 'B' && styles.turned]}>
      <ScrollView focusable contentContainerStyle={styles.text}>
        {renderText()}
      </ScrollView>
      <View style={styles.buttonRow}>
        <SideButton {...control} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  turned: { transform: [{ rotate: '180deg' }] },
  text: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  buttonRow: { flexDirection: 'row' },
});
