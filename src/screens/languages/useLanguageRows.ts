import { AUTO_DETECT, LANGUAGES, type ServedLanguage } from '@tolka/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServedLanguages } from '@/hooks/useServedLanguages';
import { useSetting } from '@/hooks/useSettings';
import { isInterfaceLanguage } from '@/i18n/interfaceLanguages';
import { useLanguageName } from '@/i18n/useLanguageName';
import type { LanguageRequest } from '@/services/uiState';
import { MAX_RECENT_LANGUAGES } from '@/storage/SettingsRepository';
import {
  type LanguageOption,
  searchLanguageOptions,
} from './searchLanguageOptions';

/** A string is a section title. */
export type LanguageRow = string | LanguageOption;

type Role = LanguageRequest['role'];

function getTag(language: ServedLanguage, role: Role): LanguageOption['tag'] {
  if (language.phrasebookOnly) return 'phrasebookOnly';
  const needsSpeech = role === 'spoken' || role === 'conversation';
  return needsSpeech && !language.sttAvailable ? 'typingOnly' : null;
}

function useLanguageOptions(role: Role): LanguageOption[] {
  const servedLanguages = useServedLanguages();
  const getLanguageName = useLanguageName();
  const uiLang = useSetting('uiLang');
  return useMemo(() => {
    const languages =
      role === 'interface'
        ? LANGUAGES.filter(({ code }) => isInterfaceLanguage(code)).map(
            language => ({ ...language, tag: null }),
          )
        : servedLanguages.map(language => ({
            ...language,
            tag: getTag(language, role),
          }));
    const collator = new Intl.Collator(uiLang);
    return languages
      .map(({ code, nativeName, tag }) => ({
        code,
        name: getLanguageName(code),
        nativeName,
        tag,
      }))
      .sort((left, right) => collator.compare(left.name, right.name));
  }, [role, servedLanguages, getLanguageName, uiLang]);
}

/** The picker's rows: search results, or Detect, recent picks and the rest. */
export function useLanguageRows(
  { role, selectedCode }: LanguageRequest,
  query: string,
): LanguageRow[] {
  const { t } = useTranslation();
  const options = useLanguageOptions(role);
  const recentLangs = useSetting('recentLangs');

  if (query.trim()) return searchLanguageOptions(options, query);
  if (role === 'interface') {
    const isSelected = ({ code }: LanguageOption): boolean =>
      code === selectedCode;
    return [
      ...options.filter(isSelected),
      ...options.filter(option => !isSelected(option)),
    ];
  }

  const detectOption = {
    code: AUTO_DETECT,
    name: t('languages.detectLanguage'),
    nativeName: '',
    tag: null,
  };
  const recentOptions = [...new Set([selectedCode, ...recentLangs])]
    .flatMap(code => options.find(option => option.code === code) ?? [])
    .slice(0, MAX_RECENT_LANGUAGES);
  return [
    ...(role === 'source' ? [detectOption] : []),
    ...(recentOptions.length > 0
      ? [t('languages.recent'), ...recentOptions]
      : []),
    t('languages.all'),
    ...options.filter(option => !recentOptions.includes(option)),
  ];
}
