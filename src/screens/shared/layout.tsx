import type { ReactElement } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { spacing } from '@/theme';

/** The controls that stay above a screen's scrolling content. */
export function Toolbar(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} style={styles.toolbar} />;
}

export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** The padding of a virtualized list, to match `ScrollContent`. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
};

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: spacing.md },
});
