import { useTranslation } from 'react-i18next';
import { GlobeIcon, MicrophoneSlashIcon } from '@/components/icons';
import type { Notice } from '@/components/Notice';
import type { SpokenLanguageSelection } from '@/hooks/useLanguageSelection';
import type { MicrophoneAccess } from '@/hooks/useMicrophoneAccess';
import { useServedLanguage } from '@/hooks/useServedLanguages';
import { useLanguageName } from '@/i18n/useLanguageName';
import { openTab } from '@/navigation/actions';

/** What has to change before the microphone can be offered, if anything. */
export function useBlockingNotice(
  { pair, setPair, chooseSource, isSourceChosen }: SpokenLanguageSelection,
  access: MicrophoneAccess,
): Notice | null {
  const { t } = useTranslation();
  const language = useLanguageName()(pair.source);
  const canRecognize = useServedLanguage(pair.source)?.sttAvailable;
  const typeInstead = (): void => openTab('/');
  const chooseLanguage = {
    label: t('languages.choose'),
    onPress: chooseSource,
  };

  if (access.isDenied) return access.describeDenial(typeInstead);
  if (!isSourceChosen) {
    return {
      icon: GlobeIcon,
      title: t('languages.spoken'),
      message: t('voice.chooseMessage'),
      actions: [
        { label: language, onPress: () => setPair(pair) },
        chooseLanguage,
      ],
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
