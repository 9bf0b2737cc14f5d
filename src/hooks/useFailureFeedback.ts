import { useEffect, useEffectEvent } from 'react';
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
import { useFeedback } from './useFeedback';
import type { LanguageSelection } from './useLanguageSelection';
import { useServedLanguages } from './useServedLanguages';
import { useSetting } from './useSettings';

/** Shows the retry toast once for each `error` that is a timeout or a 429. */
export function useRetryToast(error: unknown, retry: () => void): void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const showRetryToast = useEffectEvent(() => {
    const action = { label: t('actions.retry'), onPress: retry };
    const reason = getFailureReason(error);
    if (reason === 'timeout') showToast(t('errors.timeout'), action);
    if (reason === 'rate_limited') showToast(t('errors.busy'), action);
  });
  useEffect(() => showRetryToast(), [error]);
}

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
  const uiLang = useSetting('uiLang');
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

  const changeTargetAction =
    uiLang === pair.target
      ? { label: t('result.chooseTarget'), onPress: chooseTarget }
      : {
          label: t('result.translateInto', {
            language: getLanguageName(uiLang),
          }),
          onPress: () => setPair(changeTarget(pair, uiLang)),
        };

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
        actions: [{ label: t('actions.retry'), onPress: retry }],
      };
    },
  };
}
