import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberWarning } from '@/components/ResultCard';
import { SpeakIconButton } from '@/components/SpeakButton';
import { TurnBubble } from '@/components/TurnBubble';
import { UserText } from '@/components/UserText';
import { usePlayback } from '@/hooks/usePlayback';
import type { ConversationTurn } from '@/storage/historyEntry';

interface TranslatedTurnProps {
  turn: ConversationTurn;
  /** The microphone would record the replay. */
  isReplayDisabled?: boolean;
}

export function TranslatedTurn({
  turn,
  isReplayDisabled,
}: TranslatedTurnProps): ReactElement {
  const { t } = useTranslation();
  const result = { text: turn.resultText, language: turn.targetLang };
  const playback = usePlayback(result);
  return (
    <TurnBubble
      side={turn.side}
      action={
        <SpeakIconButton
          label={t('conversation.replay')}
          playback={playback}
          isDisabled={isReplayDisabled}
        />
      }
    >
      <UserText
        text={turn.sourceText}
        language={turn.sourceLang}
        size="small"
        color="textSecondary"
      />
      <UserText {...result} size="large" />
      <NumberWarning {...turn} />
    </TurnBubble>
  );
}
