import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TabHeader } from '@/components/Header';
import { useWrittenLanguages } from '@/hooks/useLanguageSelection';
import { spacing, useIsCompactScreen } from '@/theme';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { SettingsButton } from '../shared/SettingsButton';
import { TranslationOutcomeView } from '../shared/TranslationOutcomeView';
import { DefinitionLink } from './DefinitionLink';
import { InputCard } from './InputCard';
import { RecentTranslations } from './RecentTranslations';
import { ShortcutTiles } from './ShortcutTiles';
import { useHomeTranslation } from './useHomeTranslation';

/** The status bar, the language bar, the card's own rows and one result line. */
const HEIGHT_AROUND_INPUT = 340;
const INPUT_HEIGHTS = { oneLine: 32, empty: 76 };
const MAX_INPUT_HEIGHT_FRACTION = 0.185;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = useWrittenLanguages();
  const home = useHomeTranslation(selection.pair);
  const { translation, detectedLang, historyLink } = home.textTranslation;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = useIsCompactScreen();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );

  const isKeyboardOpen = keyboardHeight > 0;
  const tiles = !isKeyboardOpen && <ShortcutTiles />;
  const maxInputHeight = Math.max(
    INPUT_HEIGHTS.oneLine * fontScale,
    Math.min(
      height * MAX_INPUT_HEIGHT_FRACTION,
      height - keyboardHeight - HEIGHT_AROUND_INPUT,
    ),
  );
  const isEmpty = home.text === '';

  function moveResultToInput(): void {
    if (translation?.sourceText !== home.text.trim()) return;
    historyLink.saveOnce();
    home.submitText(translation.resultText);
  }

  return (
    <Screen isTab>
      {isKeyboardOpen ? (
        <View style={styles.topGap} />
      ) : (
        <TabHeader title={t('app.name')}>
          <SettingsButton />
        </TabHeader>
      )}
      <LanguageToolbar
        selection={selection}
        detectedLang={detectedLang}
        onSwap={moveResultToInput}
      />
      <ScrollContent>
        <InputCard
          home={home}
          sourceLang={selection.pair.source}
          minInputHeight={
            isEmpty && !isKeyboardOpen
              ? INPUT_HEIGHTS.empty
              : INPUT_HEIGHTS.oneLine
          }
          maxInputHeight={maxInputHeight}
        />
        <TranslationOutcomeView
          textTranslation={home.textTranslation}
          selection={selection}
          isTyping={!home.isSubmitted}
        />
        {translation && <DefinitionLink translation={translation} />}
        {isCompact && tiles}
        {isEmpty && (
          <RecentTranslations
            pair={selection.pair}
            onSelectPhrase={home.submitText}
          />
        )}
        {!isCompact && <View style={styles.bottom}>{tiles}</View>}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topGap: { height: spacing.sm },
  bottom: { marginTop: 'auto' },
});
