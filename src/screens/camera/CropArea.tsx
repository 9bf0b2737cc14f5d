import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Photo, Size } from '@/device/photos';
import { defineStyles, LEFT_TO_RIGHT } from '@/theme';
import {
  type CropEdge,
  type CropFrame,
  dragFrame,
  findDraggedEdges,
  fitInside,
  FULL_FRAME,
} from './cropGeometry';

/** Keeps the handles inside the gesture area and clear of the Back gesture. */
const MARGIN = 32;
const HIT_RADIUS = 32;
const HANDLE_LENGTH = 26;
const HANDLE_THICKNESS = 4;

const HORIZONTAL = { width: HANDLE_LENGTH, height: HANDLE_THICKNESS };
const VERTICAL = { width: HANDLE_THICKNESS, height: HANDLE_LENGTH };
const OUTSET = -HANDLE_THICKNESS;
const MIDDLE_OFFSET = -HANDLE_LENGTH / 2;

/** Two bars at each corner, and one in the middle of each edge. */
const HANDLE_STYLES: ViewStyle[] = [
  ...(['top', 'bottom'] as const).flatMap(row =>
    (['left', 'right'] as const).flatMap(column =>
      [HORIZONTAL, VERTICAL].map(bar => ({
        ...bar,
        [row]: OUTSET,
        [column]: OUTSET,
      })),
    ),
  ),
  { ...HORIZONTAL, top: OUTSET, left: '50%', marginLeft: MIDDLE_OFFSET },
  { ...HORIZONTAL, bottom: OUTSET, left: '50%', marginLeft: MIDDLE_OFFSET },
  { ...VERTICAL, left: OUTSET, top: '50%', marginTop: MIDDLE_OFFSET },
  { ...VERTICAL, right: OUTSET, top: '50%', marginTop: MIDDLE_OFFSET },
];

interface CropAreaProps {
  photo: Photo;
  frame: SharedValue<CropFrame>;
}

function FramedPhoto({
  photo,
  frame,
  size,
}: CropAreaProps & { size: Size }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = size;
  const drag = useSharedValue({
    frame: FULL_FRAME,
    edges: [] as CropEdge[],
    x: 0,
    y: 0,
  });

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x, y }) => {
      const touch = { x: x - MARGIN, y: y - MARGIN };
      const edges = findDraggedEdges(frame.get(), size, touch, HIT_RADIUS);
      drag.set({ frame: frame.get(), edges, x, y });
    })
    .onUpdate(({ x, y }) => {
      const start = drag.get();
      const [offsetX, offsetY] = [
        (x - start.x) / width,
        (y - start.y) / height,
      ];
      frame.set(dragFrame(start.frame, start.edges, offsetX, offsetY));
    });

  const framePosition = useAnimatedStyle(() => {
    const { left, top, right, bottom } = frame.get();
    return {
      left: left * width,
      top: top * height,
      width: (right - left) * width,
      height: (bottom - top) * height,
    };
  });
  const selectionOffset = useAnimatedStyle(() => ({
    left: -frame.get().left * width,
    top: -frame.get().top * height,
  }));
  const source = { uri: photo.uri };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('camera.photo')}
        style={styles.gestureArea}
      >
        <View>
          <Image source={source} style={[size, styles.dimmed]} />
          <Animated.View style={[styles.absolute, framePosition]}>
            <View style={styles.selection}>
              <Animated.View style={[styles.absolute, selectionOffset]}>
                <Image source={source} style={size} />
              </Animated.View>
            </View>
            <View style={[StyleSheet.absoluteFill, styles.outline]} />
            {HANDLE_STYLES.map((handleStyle, index) => (
              <View key={index} style={[styles.handle, handleStyle]} />
            ))}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** The photo under a frame whose corners, edges and middle can be dragged. */
export function CropArea(props: CropAreaProps): ReactElement {
  const styles = useStyles();
  const [availableSize, setAvailableSize] = useState<Size>();
  return (
    <View
      style={[styles.area, LEFT_TO_RIGHT]}
      onLayout={({ nativeEvent: { layout } }) =>
        setAvailableSize({
          width: layout.width - 2 * MARGIN,
          height: layout.height - 2 * MARGIN,
        })
      }
    >
      {availableSize && (
        <FramedPhoto {...props} size={fitInside(props.photo, availableSize)} />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gestureArea: { padding: MARGIN },
  dimmed: { opacity: 0.35 },
  absolute: { position: 'absolute' },
  selection: { flex: 1, overflow: 'hidden' },
  outline: { borderWidth: 1, borderColor: colors.text },
  handle: { position: 'absolute', backgroundColor: colors.text },
}));
