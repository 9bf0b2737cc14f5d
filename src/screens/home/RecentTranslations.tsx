import { AUTO_DETECT, PHRASES } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChatsCircleIcon } from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListCell';
import { SectionTitle } from '@/components/SectionTitle';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { useHistoryEntries } from '@/hooks/useHistory';
import { PHRASE_LANGUAGE } from '@/services/downloadPhrases';
import type { LanguagePair } from '@/text/languagePair';
import { spacing } from '@/theme';
import { HistoryRow } from '../shared/HistoryRow';

const RECENT_COUNT = 2;
const SUGGESTED_PHRASES = PHRASES.filter(({ id }) =>
  ['where-is-the-train-station', 'a-table-for-two-please'].includes(id),
);

interface RecentTranslationsProps {
  pair: LanguagePair;
  onSelectPhrase(text: string): void;
}

/** The latest translations, or something to try before there are any. */
export function RecentTranslations({
  pair,
  onSelectPhrase,
}: RecentTranslationsProps): ReactElement | null {
  const { t } = useTranslation();
  const entries = useHistoryEntries().slice(0, RECENT_COUNT);
  const canTranslatePhrases =
    pair.target !== PHRASE_LANGUAGE &&
    [AUTO_DETECT, PHRASE_LANGUAGE].includes(pair.source);

  if (entries.length > 0) {
    return (
      <View>
        <SectionTitle title={t('home.recent')} />
        <ListGroup>
          {entries.map(entry => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      </View>
    );
  }
  if (!canTranslatePhrases) return null;
  return (
    <View>
      <SectionTitle title={t('home.suggestions')} />
      <ListGroup>
        {SUGGESTED_PHRASES.map(({ id, englishText }) => (
          <Touchable
            key={id}
            style={styles.suggestion}
            onPress={() => onSelectPhrase(englishText)}
          >
            <IconTile icon={ChatsCircleIcon} />
            <UserText
              text={englishText}
              language={PHRASE_LANGUAGE}
              style={styles.suggestionText}
            />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  suggestionText: { flexShrink: 1 },
});
