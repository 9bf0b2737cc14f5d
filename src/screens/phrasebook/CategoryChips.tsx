import { PHRASE_CATEGORIES, type PhraseCategory } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import {
  AirplaneIcon,
  BriefcaseIcon,
  FirstAidIcon,
  ForkKnifeIcon,
  HandWavingIcon,
  ShoppingBagIcon,
  SirenIcon,
} from '@/components/icons';
import { spacing } from '@/theme';

const CATEGORY_ICONS = {
  greetings: HandWavingIcon,
  travel: AirplaneIcon,
  food: ForkKnifeIcon,
  shopping: ShoppingBagIcon,
  health: FirstAidIcon,
  business: BriefcaseIcon,
  emergencies: SirenIcon,
};

interface CategoryChipsProps {
  selectedCategory: PhraseCategory;
  onSelect(category: PhraseCategory): void;
}

export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {PHRASE_CATEGORIES.map(category => (
        <Chip
          key={category}
          label={t(`phrasebook.categories.${category}`)}
          icon={CATEGORY_ICONS[category]}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
