import { createContext, type ReactElement, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '@/theme';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.38;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Provides the function that plays the haptic for a press. */
export const HapticFeedbackContext = createContext<() => void>(() => {});

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'disabled'
> {
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims and ticks when pressed. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const playHaptic = useContext(HapticFeedbackContext);
  const pressOpacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : pressOpacity.get(),
  }));

  function animateOpacity(opacity: number): void {
    pressOpacity.set(withTiming(opacity, { duration: durationsMs.press }));
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPressIn={() => animateOpacity(PRESSED_OPACITY)}
      onPressOut={() => animateOpacity(1)}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      style={[style, animatedStyle]}
    />
  );
}
