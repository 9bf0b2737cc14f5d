import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import {
  CameraIcon,
  FileTextIcon,
  MicrophoneIcon,
  UsersIcon,
} from '@/components/icons';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/useAppStatus';
import { defineStyles, radii, spacing, useTheme } from '@/theme';

/** In pairs, so that long labels wrap to two rows of two. */
const SHORTCUT_PAIRS = [
  [
    { mode: 'voice', icon: MicrophoneIcon },
    { mode: 'conversation', icon: UsersIcon },
  ],
  [
    { mode: 'camera', icon: CameraIcon },
    { mode: 'document', icon: FileTextIcon },
  ],
] as const;

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <View style={styles.tiles}>
      {SHORTCUT_PAIRS.map((shortcuts, pairIndex) => (
        <View key={pairIndex} style={styles.pair}>
          {shortcuts.map(({ mode, icon: ShortcutIcon }) => (
            <Touchable
              key={mode}
              isDisabled={!isOnline}
              style={styles.tile}
              onPress={() => router.navigate(`/${mode}`)}
            >
              <ShortcutIcon size={26} color={colors.accent} />
              <AppText variant="tab" isCentered>
                {t(`modes.${mode}`)}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.list,
    backgroundColor: colors.surface,
  },
}));
