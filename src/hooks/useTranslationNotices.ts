import { useTranslation } from 'react-i18next';
import {
  ChatsCircleIcon,
  GlobeIcon,
  WarningCircleIcon,
  WifiSlashIcon,
} from '@/components/icons';
import type { Notice } from '@/components/Notice';
import { useLanguageName } from '@/i18n/useLanguageName';
import { openTab } from '@/navigation/actions';
import { getFailureReason, getUnsupportedLanguage } from '@/services/ApiError';
import { changeTarget } from '@/text/languagePair';
import { useIsOnline } from './useAppStatus';
import type { LanguageSelection } from './useLanguageSelection';
import { useServedLanguages } from './useServedLanguages';
import { useSetting } from './useSettings';

export interface TranslationNotices {
  offline: Notice;
  /** The detected language is the target. */
  sameLanguage: Notice;
  describeFailure(error: unknown, retry: () => void): Notice;
}

/** What to say, and to offer, when a request gives no translation. */
export function useTranslationNotices(
  selection: LanguageSelection,
): TranslationNotices {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const servedLanguages = useServedLanguages();
  const isOnline = useIsOnline();
  const preferredTargets = [useSetting('uiLang'), useSetting('defaultTarget')];
  const { pair, setPair, chooseSource, chooseTarget } = selection;

  function describeUnsupportedLanguage(code?: string): Notice {
    const language = code && getLanguageName(code);
    const chooseLanguage = {
      label: t('languages.choose'),
      onPress: code === pair.target ? chooseTarget : chooseSource,
    };
    const served = servedLanguages.find(candidate => candidate.code === code);
    if (!served?.phrasebookOnly) {
      return {
        icon: GlobeIcon,
        // The backend names no language for a script outside the catalogue.
        title: language
          ? t('errors.unsupportedTitle', { language })
          : t('errors.failedTitle'),
        message: t('errors.unsupportedMessage'),
        actions: [chooseLanguage],
      };
    }
    const openPhrasebook = (): void => {
      setPair(changeTarget(pair, served.code));
      openTab('/phrasebook');
    };
    return {
      icon: ChatsCircleIcon,
      title: t('errors.phrasebookOnlyTitle', { language }),
      message: t('errors.phrasebookOnlyMessage'),
      actions: [
        { label: t('result.openPhrasebook'), onPress: openPhrasebook },
        chooseLanguage,
      ],
    };
  }

  const otherTarget = preferredTargets.find(code => code !== pair.target);
  const changeTargetAction = otherTarget
    ? {
        label: t('result.translateInto', {
          language: getLanguageName(otherTarget),
        }),
        onPress: () => setPair(changeTarget(pair, otherTarget)),
      }
    : { label: t('result.chooseTarget'), onPress: chooseTarget };

  return {
    offline: {
      icon: WifiSlashIcon,
      title: t('errors.offlineTitle'),
      message: t('errors.offlineMessage'),
    },

    sameLanguage: {
      icon: GlobeIcon,
      title: t('result.alreadyIn', { language: getLanguageName(pair.target) }),
      message: t('result.alreadyInMessage'),
      actions: [
        changeTargetAction,
        { label: t('result.chooseSource'), onPress: chooseSource },
      ],
    },

    describeFailure(error, retry) {
      if (getFailureReason(error) === 'unsupported_language') {
        return describeUnsupportedLanguage(getUnsupportedLanguage(error));
      }
      const cause =
        getFailureReason(error) === 'engine_unavailable'
          ? 'unavailable'
          : 'failed';
      return {
        icon: WarningCircleIcon,
        title: t(`errors.${cause}Title`),
        message: t(`errors.${cause}Message`),
        actions: [
          { label: t('actions.retry'), isDisabled: !isOnline, onPress: retry },
        ],
      };
    },
  };
}
