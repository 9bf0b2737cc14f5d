import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 780;

/** Whether the screen is small for its text: a small phone, or a large font. */
export function useIsCompactScreen(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return (
    width / fontScale < MIN_REGULAR_WIDTH ||
    height / fontScale < MIN_REGULAR_HEIGHT
  );
}
