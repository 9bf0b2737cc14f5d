import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/AppText';
import { TrashIcon } from '@/components/icons';
import { useHistoryActions } from '@/hooks/useHistory';
import type { HistoryEntry } from '@/storage/historyEntry';
import { defineStyles, spacing, useTheme } from '@/theme';
import { HistoryRow } from '../shared/HistoryRow';

const PANEL_WIDTH = 104;

/** A row that a swipe towards the start of the line deletes. */
export function SwipeableHistoryRow({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, direction } = useTheme();
  const { deleteEntry } = useHistoryActions();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Screen readers get the row's own delete action instead.
  const renderPanel = (): ReactElement => (
    <View aria-hidden style={styles.panel}>
      <TrashIcon size={22} color={colors.textInverse} />
      <AppText variant="tab" color="textInverse" isCentered>
        {t('actions.delete')}
      </AppText>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      // Swipeable's left and right are physical sides in both directions.
      renderLeftActions={direction === 'rtl' ? renderPanel : undefined}
      renderRightActions={direction === 'ltr' ? renderPanel : undefined}
      leftThreshold={PANEL_WIDTH * 0.8}
      rightThreshold={PANEL_WIDTH * 0.8}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpen={() => {
        // The list recycles this view for the entry that moves up.
        swipeableRef.current?.reset();
        deleteEntry(entry);
      }}
    >
      <HistoryRow entry={entry} />
    </Swipeable>
  );
}

const useStyles = defineStyles(colors => ({
  row: { backgroundColor: colors.surface },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: PANEL_WIDTH,
    backgroundColor: colors.danger,
  },
}));
