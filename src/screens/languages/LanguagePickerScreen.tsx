import { FlashList } from '@shopify/flash-list';
import { AUTO_DETECT } from '@tolka/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BottomSheet } from '@/components/BottomSheet';
import { GlobeIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { goBack } from '@/navigation/actions';
import { HomeRedirect } from '@/navigation/HomeRedirect';
import { useAppRuntime } from '@/services/AppRuntime';
import type { LanguageRequest } from '@/services/uiState';
import { MAX_RECENT_LANGUAGES } from '@/storage/SettingsRepository';
import { spacing } from '@/theme';
import { LIST_CONTENT_STYLE, Toolbar } from '../shared/layout';
import { LanguageOptionRow } from './LanguageOptionRow';
import { useLanguageRows } from './useLanguageRows';

const TITLE_KEYS = {
  source: 'languages.from',
  target: 'languages.to',
  spoken: 'languages.spoken',
  conversation: 'languages.choose',
  interface: 'settings.interfaceLanguage',
} as const;

function LanguagePicker(request: LanguageRequest): ReactElement {
  const { role, selectedCode, onSelect } = request;
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const recentLangs = useSetting('recentLangs');
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const [query, setQuery] = useState('');
  const rows = useLanguageRows(request, query);

  function selectLanguage(code: string): void {
    goBack();
    onSelect(code);
    if (role === 'interface' || code === AUTO_DETECT) return;
    const codes = [...new Set([code, ...recentLangs])];
    updateSettings({ recentLangs: codes.slice(0, MAX_RECENT_LANGUAGES) });
  }

  return (
    <BottomSheet title={t(TITLE_KEYS[role])} onClose={goBack}>
      <Toolbar>
        <SearchField
          label={t('languages.search')}
          value={query}
          onChangeText={setQuery}
        />
      </Toolbar>
      <View
        style={[
          styles.list,
          { paddingBottom: Math.max(insets.bottom, keyboardHeight) },
        ]}
      >
        {rows.length === 0 ? (
          <NoticeView
            icon={GlobeIcon}
            title={t('languages.noMatchTitle')}
            message={t('languages.noMatchMessage')}
            actions={[
              { label: t('search.clear'), onPress: () => setQuery('') },
            ]}
          />
        ) : (
          <FlashList
            // Each search starts at the top of its results.
            key={query}
            data={rows}
            keyExtractor={row => (typeof row === 'string' ? row : row.code)}
            getItemType={row => typeof row}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={LIST_CONTENT_STYLE}
            renderItem={({ item: row }) =>
              typeof row === 'string' ? (
                <View style={styles.sectionTitle}>
                  <SectionTitle title={row} />
                </View>
              ) : (
                <LanguageOptionRow
                  option={row}
                  isSelected={row.code === selectedCode}
                  onPress={() => selectLanguage(row.code)}
                />
              )
            }
          />
        )}
      </View>
    </BottomSheet>
  );
}

export function LanguagePickerScreen(): ReactElement {
  const request = useStore(useAppRuntime().ui, state => state.languageRequest);
  return request ? <LanguagePicker {...request} /> : <HomeRedirect />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  sectionTitle: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
});
