import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { StackHeader } from '@/components/Header';
import {
  GlobeIcon,
  MicrophoneSlashIcon,
  WarningCircleIcon,
  WaveformIcon,
} from '@/components/icons';
import { type Notice, NoticeView } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useSpokenLanguages } from '@/hooks/useLanguageSelection';
import { useMicrophoneAccess } from '@/hooks/useMicrophoneAccess';
import { useServedLanguage } from '@/hooks/useServedLanguages';
import { useTextTranslation } from '@/hooks/useTextTranslation';
import { useLanguageName } from '@/i18n/useLanguageName';
import { goBack, openTab } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import { EditableTranslation } from '../shared/EditableTranslation';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { Screen, ScrollContent } from '../shared/Screen';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingView } from './RecordingView';
import { useVoiceInput } from './useVoiceInput';

export function VoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { dictation } = useAppRuntime();
  const getLanguageName = useLanguageName();
  const isOnline = useIsOnline();
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const selection = useSpokenLanguages('spoken');
  const { pair } = selection;
  const canRecognize = useServedLanguage(pair.source)?.sttAvailable ?? false;
  const access = useMicrophoneAccess();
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

  const language = getLanguageName(pair.source);
  const typeInstead = (): void => openTab('/');
  const chooseLanguage = {
    label: t('languages.choose'),
    onPress: selection.chooseSource,
  };

  /** What has to change before the microphone can be offered. */
  function getObstacle(): Notice | null {
    if (access.isDenied) return access.describeDenial(typeInstead);
    if (!selection.isSourceChosen) {
      const onPress = (): void => selection.setPair(pair);
      return {
        icon: GlobeIcon,
        title: t('languages.spoken'),
        message: t('voice.chooseMessage'),
        actions: [{ label: language, onPress }, chooseLanguage],
      };
    }
    if (canRecognize) return null;
    return {
      icon: MicrophoneSlashIcon,
      title: t('voice.unavailableTitle', { language }),
      message: t('voice.unavailableMessage'),
      actions: [
        chooseLanguage,
        { label: t('actions.typeInstead'), onPress: typeInstead },
      ],
    };
  }
  const obstacle = getObstacle();

  async function toggleRecording(): Promise<void> {
    if (isRecording) dictation.stop();
    else if (await access.request()) await voiceInput.record();
  }

  function renderContent(): ReactElement {
    if (obstacle) return <NoticeView {...obstacle} />;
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
        !obstacle &&
        !isKeyboardOpen && (
          <MicrophoneButton
            label={buttonLabels[status]}
            isRecording={isRecording}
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
