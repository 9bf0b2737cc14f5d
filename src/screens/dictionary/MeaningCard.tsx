import type { Meaning } from '@tolka/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { LEFT_TO_RIGHT, MIN_TARGET_SIZE, spacing, ThemeScope } from '@/theme';
import { WordLinks } from './WordLinks';

const COLLAPSED_DEFINITION_COUNT = 4;

function Definitions({
  definitions,
}: Pick<Meaning, 'definitions'>): ReactElement {
  return (
    <ThemeScope language="en" direction="ltr">
      {definitions.map(({ definition, example }, index) => (
        <View key={index} style={[styles.definition, LEFT_TO_RIGHT]}>
          <AppText variant="button" color="textSecondary" style={styles.number}>
            {index + 1}
          </AppText>
          <View accessibilityLanguage="en" style={styles.texts}>
            <AppText selectable>{definition}</AppText>
            {example && (
              <AppText selectable variant="caption" color="textSecondary">
                “{example}”
              </AppText>
            )}
          </View>
        </View>
      ))}
    </ThemeScope>
  );
}

export function MeaningCard({ meaning }: { meaning: Meaning }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { partOfSpeech, definitions, synonyms } = meaning;
  const shownDefinitions = isExpanded
    ? definitions
    : definitions.slice(0, COLLAPSED_DEFINITION_COUNT);
  return (
    <Card style={styles.card}>
      <AppText variant="title" color="accent" role="heading">
        {t(`dictionary.partsOfSpeech.${partOfSpeech}`)}
      </AppText>
      <Definitions definitions={shownDefinitions} />
      {shownDefinitions.length < definitions.length && (
        <Touchable style={styles.expand} onPress={() => setIsExpanded(true)}>
          <AppText variant="buttonSmall" color="accent">
            {t('dictionary.showAll')}
          </AppText>
        </Touchable>
      )}
      {synonyms.length > 0 && (
        <View style={styles.synonyms}>
          <AppText variant="label" color="textSecondary">
            {t('dictionary.synonyms')}
          </AppText>
          <WordLinks words={synonyms} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  definition: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg },
  texts: { flex: 1, gap: 2 },
  expand: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.sm,
  },
  synonyms: { gap: spacing.sm, marginTop: spacing.xs },
});
