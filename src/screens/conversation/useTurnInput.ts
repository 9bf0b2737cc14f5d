import { useState } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useLengthLimit } from '@/hooks/useLengthLimit';
import type { MicrophoneAccess } from '@/hooks/useMicrophoneAccess';
import { useServedLanguages } from '@/hooks/useServedLanguages';
import { useAppRuntime } from '@/services/AppRuntime';
import type { ConversationSide } from '@/storage/historyEntry';
import type { LanguagePair } from '@/text/languagePair';
import { isTurnRunning, type PendingTurn } from './createTurnRunner';
import type { SideControl } from './SideButton';
import type { TurnComposerProps } from './TurnComposer';
import type { Conversation } from './useConversation';

export interface TurnInput {
  canStartTurn: boolean;
  controls: Record<ConversationSide, SideControl>;
  /** Set while a side is typing. */
  composer: TurnComposerProps | null;
  startTyping(): void;
}

/** How each side starts its turn: with its microphone, or by typing. */
export function useTurnInput(
  { runner, state }: Conversation,
  pair: LanguagePair,
  access: MicrophoneAccess,
): TurnInput {
  const { dictation } = useAppRuntime();
  const servedLanguages = useServedLanguages();
  const limitLength = useLengthLimit();
  const isOnline = useIsOnline();
  const isFinishing = useStore(
    dictation.store,
    ({ status }) => status === 'finishing',
  );
  const [typingSide, setTypingSide] = useState<ConversationSide | null>(null);
  const [typedText, setTypedText] = useState('');
  const languages = { A: pair.source, B: pair.target };
  const canStartTurn = isOnline && !isTurnRunning(state);

  function createTurn(side: ConversationSide): PendingTurn {
    const targetLang = languages[side === 'A' ? 'B' : 'A'];
    return { side, sourceLang: languages[side], targetLang };
  }

  function createControl(side: ConversationSide): SideControl {
    const language = languages[side];
    const isActive = state.activeSide === side;
    const control = { language, isActive, isDisabled: !canStartTurn };
    if (isActive && state.phase === 'recording') {
      const onPress = dictation.stop;
      return {
        ...control,
        mode: 'recording',
        isDisabled: isFinishing,
        onPress,
      };
    }
    const served = servedLanguages.find(({ code }) => code === language);
    if (!served?.sttAvailable) {
      return { ...control, mode: 'type', onPress: () => setTypingSide(side) };
    }
    const onPress = async (): Promise<void> => {
      if (await access.request()) await runner.startTurn(createTurn(side));
    };
    return { ...control, mode: 'speak', onPress };
  }

  return {
    canStartTurn,
    controls: { A: createControl('A'), B: createControl('B') },
    startTyping: () => setTypingSide(state.activeSide),
    composer: typingSide && {
      side: typingSide,
      languages,
      text: typedText,
      canSend: canStartTurn,
      onChangeSide: setTypingSide,
      onChangeText: text => setTypedText(limitLength(text)),
      onClose: () => setTypingSide(null),
      onSend() {
        const sourceText = typedText.trim();
        void runner.startTurn({ ...createTurn(typingSide), sourceText });
        setTypedText('');
        setTypingSide(null);
      },
    },
  };
}
