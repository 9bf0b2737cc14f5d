import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookOpenTextIcon } from '@/components/icons';
import { ListGroup } from '@/components/ListCell';
import { MenuRow } from '@/components/MenuRow';
import { useShowWord } from '@/hooks/useDraft';
import { openTab } from '@/navigation/actions';
import { getSourceLanguage, type Translation } from '@/storage/historyEntry';

const SINGLE_WORD_PATTERN = /^[\p{L}'’-]{2,40}$/u;

function findEnglishWord(translation: Translation): string | null {
  const { sourceText, resultText, targetLang } = translation;
  if (![getSourceLanguage(translation), targetLang].includes('en')) return null;
  const englishText = targetLang === 'en' ? resultText : sourceText;
  const word = englishText.replace(/[.!?]$/, '');
  return SINGLE_WORD_PATTERN.test(word) ? word : null;
}

/** Offers the dictionary when either side is a single English word. */
export function DefinitionLink({
  translation,
}: {
  translation: Translation;
}): ReactElement | null {
  const { t } = useTranslation();
  const showWord = useShowWord();
  const word = findEnglishWord(translation);
  if (!word) return null;
  return (
    <ListGroup>
      <MenuRow
        icon={BookOpenTextIcon}
        label={t('home.define', { word })}
        onPress={() => {
          showWord(word);
          openTab('/dictionary');
        }}
      />
    </ListGroup>
  );
}
