import { MAX_WORD_LENGTH } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/Header';
import { SearchField } from '@/components/SearchField';
import { useDraft, useShowWord } from '@/hooks/useDraft';
import { Toolbar } from '../shared/layout';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';
import { SettingsButton } from '../shared/SettingsButton';
import { RecentLookups } from './RecentLookups';
import { WordDetail } from './WordDetail';

export function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useDraft('dictionary');
  const [word] = useDraft('dictionaryWord');
  const showWord = useShowWord();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.dictionary')}>
        <SettingsButton />
      </TabHeader>
      <Toolbar>
        <OfflineBanner />
        <SearchField
          label={t('dictionary.search')}
          value={query}
          maxLength={MAX_WORD_LENGTH}
          selectTextOnFocus
          onChangeText={text => (text ? setQuery(text) : showWord(''))}
          onSubmitEditing={() => showWord(query)}
        />
      </Toolbar>
      {word ? <WordDetail key={word} word={word} /> : <RecentLookups />}
    </Screen>
  );
}
