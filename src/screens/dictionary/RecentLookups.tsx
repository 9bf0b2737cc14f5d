import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { BookOpenTextIcon } from '@/components/icons';
import { ListGroup } from '@/components/ListCell';
import { NoticeView } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { useShowWord } from '@/hooks/useDraft';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppRuntime } from '@/services/AppRuntime';
import { spacing } from '@/theme';
import { ScrollContent } from '../shared/layout';
import { useRecentLookups } from './useWordLookup';
import { WordLinks } from './WordLinks';

const EXAMPLE_WORDS = ['journey', 'bright', 'serendipity'];

export function RecentLookups(): ReactElement {
  const { t } = useTranslation();
  const { lookups } = useAppRuntime();
  const { reportSaveFailure } = useFeedback();
  const recentLookups = useRecentLookups();
  const showWord = useShowWord();

  if (recentLookups.length === 0) {
    return (
      <NoticeView
        icon={BookOpenTextIcon}
        title={t('dictionary.emptyTitle')}
        message={t('dictionary.emptyMessage')}
      >
        <WordLinks words={EXAMPLE_WORDS} isCentered />
      </NoticeView>
    );
  }
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <View>
        <SectionTitle title={t('dictionary.recent')} />
        <ListGroup>
          {recentLookups.map(({ word, payload }) => (
            <Touchable
              key={word}
              style={styles.row}
              onPress={() => showWord(word)}
            >
              <UserText text={word} language="en" isBold isAlignedToLayout />
              <UserText
                text={payload.meanings[0]?.definitions[0]?.definition ?? ''}
                language="en"
                size="small"
                color="textSecondary"
                isAlignedToLayout
                numberOfLines={1}
              />
            </Touchable>
          ))}
        </ListGroup>
      </View>
      <Button
        label={t('dictionary.clearRecent')}
        variant="plain"
        size="small"
        onPress={() =>
          lookups
            .remove(recentLookups.map(lookup => lookup.word))
            .catch(reportSaveFailure)
        }
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
