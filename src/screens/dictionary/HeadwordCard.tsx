import type { DictionaryEntry } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { TranslateIcon } from '@/components/icons';
import { SpeakIconButton } from '@/components/SpeakButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { UserText } from '@/components/UserText';
import { usePlayback } from '@/hooks/usePlayback';
import { spacing, ThemeScope } from '@/theme';

interface HeadwordCardProps {
  entry: DictionaryEntry;
  onTranslate(): void;
}

export function HeadwordCard({
  entry: { word, phonetic, audioUrl },
  onTranslate,
}: HeadwordCardProps): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback({ text: word, language: 'en', audioUrl });
  useAnnouncement(word);
  return (
    <ThemeScope scheme="result" language="en">
      <Card style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="display" role="heading">
            {word}
          </AppText>
          {phonetic && (
            <UserText
              text={phonetic}
              language="en"
              size="medium"
              color="textSecondary"
              isAlignedToLayout
            />
          )}
        </View>
        <View style={styles.actions}>
          <IconButton
            label={t('dictionary.translateWord')}
            icon={TranslateIcon}
            variant="secondary"
            onPress={onTranslate}
          />
          <SpeakIconButton
            label={t('dictionary.pronounce')}
            variant="primary"
            playback={playback}
          />
        </View>
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  texts: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
