import { AUTO_DETECT } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatsCircleIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import { useSetting } from '@/hooks/useSettings';
import { useLanguageName } from '@/i18n/useLanguageName';
import { PHRASE_LANGUAGE } from '@/services/downloadPhrases';
import { changeTarget } from '@/text/languagePair';

/** Asks for a language other than English, and offers the last one used. */
export function LanguagePrompt({
  pair,
  setPair,
  chooseTarget,
}: LanguageSelection): ReactElement {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const candidates = [
    pair.source,
    ...useSetting('recentLangs'),
    useSetting('defaultTarget'),
  ];
  const suggestions = candidates
    .filter(code => code !== AUTO_DETECT && code !== PHRASE_LANGUAGE)
    .slice(0, 1)
    .map(code => ({
      label: getLanguageName(code),
      onPress: () => setPair(changeTarget(pair, code)),
    }));
  return (
    <NoticeView
      icon={ChatsCircleIcon}
      title={t('phrasebook.englishTitle')}
      message={t('phrasebook.englishMessage')}
      actions={[
        ...suggestions,
        { label: t('languages.choose'), onPress: chooseTarget },
      ]}
    />
  );
}
