import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ListCell';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme';
import { LIST_CONTENT_STYLE } from './layout';

const ROW_WIDTHS = ['75%', '60%', '85%', '55%', '70%'] as const;

export function ListSkeleton({ label }: { label: string }): ReactElement {
  return (
    <View style={[LIST_CONTENT_STYLE, styles.list]}>
      <ListGroup>
        {ROW_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton label={label} lineWidths={['40%', width]} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  row: { padding: spacing.lg },
});
