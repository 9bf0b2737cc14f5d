import { AUTO_DETECT } from '@tolka/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a language in the interface language. */
export function useLanguageName(): (code: string) => string {
  const { t } = useTranslation(['translation', 'languageNames']);
  return useCallback(
    code =>
      code === AUTO_DETECT
        ? t('languages.detect')
        : t(code, { ns: 'languageNames' }),
    [t],
  );
}
