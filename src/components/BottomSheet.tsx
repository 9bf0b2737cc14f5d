import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { defineStyles, durationsMs, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { XIcon } from './icons';

const TOP_GAP = 56;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 800;

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Fills a transparent route. A drag on its header or a tap above closes it. */
export function BottomSheet({
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: durationsMs.transition }));
      }
    });

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + TOP_GAP }]}>
      <StatusBar style="light" />
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Animated.View
        entering={SlideInDown.duration(durationsMs.transition)}
        style={styles.container}
      >
        <Animated.View style={[styles.sheet, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText variant="headline" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  label={t('actions.close')}
                  icon={XIcon}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1 },
  sheet: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
  },
  title: { flex: 1 },
}));
