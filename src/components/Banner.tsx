import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  defineStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useIsCompactScreen,
  useTheme,
} from '@/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import type { Icon } from './icons';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: Icon;
  action?: Action;
}

export function Banner({
  message,
  icon: BannerIcon,
  action,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      {BannerIcon && <BannerIcon size={22} color={colors.textInverse} />}
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        color="textInverse"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant={isCompact ? 'buttonSmall' : 'button'}
            color="accentInverse"
            isCentered
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '45%',
  },
}));
