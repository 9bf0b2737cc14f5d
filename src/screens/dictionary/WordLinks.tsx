import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useShowWord } from '@/hooks/useDraft';
import { spacing } from '@/theme';

interface WordLinksProps {
  words: readonly string[];
  isCentered?: boolean;
}

export function WordLinks({ words, isCentered }: WordLinksProps): ReactElement {
  const showWord = useShowWord();
  return (
    <View style={[styles.links, isCentered && styles.centered]}>
      {words.map(word => (
        <Button
          key={word}
          role="link"
          label={word}
          variant="secondary"
          size="small"
          onPress={() => showWord(word)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  centered: { justifyContent: 'center' },
});
