import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { StackHeader } from '@/components/Header';
import { WarningCircleIcon, WaveformIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useSpokenLanguages } from '@/hooks/useLanguageSelection';
import { useMicrophoneAccess } from '@/hooks/useMicrophoneAccess';
import { useAutoSpeak } from '@/hooks/usePlayback';
import { useTextTranslation } from '@/hooks/useTextTranslation';
import { goBack } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import { EditableTranslation } from '../shared/EditableTranslation';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingView } from './RecordingView';
import { useBlockingNotice } from './useBlockingNotice';
import { useVoiceInput } from './useVoiceInput';

export function VoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { dictation } = useAppRuntime();
  const isOnline = useIsOnline();
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const selection = useSpokenLanguages('spoken');
  const { pair } = selection;
  const access = useMicrophoneAccess();
  const blockingNotice = useBlockingNotice(selection, access);
  const voiceInput = useVoiceInput(pair.source);
  const { text } = voiceInput;
  const status = useStore(dictation.store, state => state.status);
  const isRecording = status === 'starting' || status === 'recording';
  const textTranslation = useTextTranslation({
    text,
    pair,
    mode: 'voice',
    shouldSave: true,
  });

  const { translation } = textTranslation;
  const speak = useAutoSpeak();
  const speakTranslation = useEffectEvent(() => {
    // A late result must not sound into the next recording.
    if (!translation || status !== 'idle') return;
    void speak({
      text: translation.resultText,
      language: translation.targetLang,
    });
  });
  useEffect(() => speakTranslation(), [translation]);

  async function toggleRecording(): Promise<void> {
    if (isRecording) dictation.stop();
    else if (await access.request()) await voiceInput.record();
  }

  function renderContent(): ReactElement {
    if (blockingNotice) return <NoticeView {...blockingNotice} />;
    if (status !== 'idle') return <RecordingView language={pair.source} />;
    if (voiceInput.error) {
      const retry = { label: t('actions.retry'), onPress: voiceInput.retry };
      return (
        <NoticeView
          icon={WarningCircleIcon}
          title={t('voice.failedTitle')}
          message={t('voice.failedMessage')}
          actions={[{ ...retry, isDisabled: !isOnline }]}
        />
      );
    }
    if (!text) {
      return (
        <NoticeView
          icon={WaveformIcon}
          title={t('voice.promptTitle')}
          message={t('voice.promptMessage')}
        />
      );
    }
    return (
      <ScrollContent>
        <EditableTranslation
          text={text}
          textTranslation={textTranslation}
          selection={selection}
          onEdit={voiceInput.setText}
        />
      </ScrollContent>
    );
  }

  const buttonLabels = {
    idle: text ? t('voice.startAgain') : t('voice.start'),
    starting: t('voice.stop'),
    recording: t('voice.stop'),
    finishing: t('voice.finishing'),
  };

  return (
    <Screen
      scheme="dark"
      footer={
        !blockingNotice &&
        !isKeyboardOpen && (
          <MicrophoneButton
            label={buttonLabels[status]}
            isRecording={isRecording}
            isCompact={status === 'idle' && Boolean(text || voiceInput.error)}
            isDisabled={!isRecording && (status === 'finishing' || !isOnline)}
            onPress={toggleRecording}
          />
        )
      }
    >
      <StackHeader title={t('modes.voice')} onLeave={goBack} />
      <LanguageToolbar selection={selection} isDisabled={status !== 'idle'} />
      {renderContent()}
    </Screen>
  );
}
