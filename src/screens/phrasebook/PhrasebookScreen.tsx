import type { PhraseCategory } from '@tolka/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TabHeader } from '@/components/Header';
import { LanguageButton } from '@/components/LanguageBar';
import { SearchField } from '@/components/SearchField';
import { useDraft } from '@/hooks/useDraft';
import { useWrittenLanguages } from '@/hooks/useLanguageSelection';
import { useLanguageName } from '@/i18n/useLanguageName';
import { PHRASE_LANGUAGE } from '@/services/downloadPhrases';
import { spacing } from '@/theme';
import { Toolbar } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { CategoryChips } from './CategoryChips';
import { LanguagePrompt } from './LanguagePrompt';
import { PhraseList } from './PhraseList';

export function PhrasebookScreen(): ReactElement {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const selection = useWrittenLanguages();
  const [query, setQuery] = useDraft('phrasebook');
  const [category, setCategory] = useState<PhraseCategory>('greetings');
  const { pair, chooseTarget } = selection;

  return (
    <Screen isTab>
      <TabHeader title={t('tabs.phrasebook')}>
        <LanguageButton
          side="to"
          name={getLanguageName(pair.target)}
          style={styles.languageButton}
          onPress={chooseTarget}
        />
      </TabHeader>
      {pair.target === PHRASE_LANGUAGE ? (
        <LanguagePrompt {...selection} />
      ) : (
        <>
          <Toolbar>
            <SearchField
              label={t('phrasebook.search')}
              value={query}
              onChangeText={setQuery}
            />
          </Toolbar>
          {query.trim() === '' && (
            <CategoryChips selectedCategory={category} onSelect={setCategory} />
          )}
          <PhraseList
            selection={selection}
            category={category}
            query={query}
            onClearQuery={() => setQuery('')}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  languageButton: { marginEnd: spacing.sm },
});
