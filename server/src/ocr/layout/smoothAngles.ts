import { rotatePoint } from '../geometry';
import { sumBy } from '../statistics';
import { areParallel, type TextBox } from './TextBox';

/** In line heights: a line this far above or below has half the weight. */
const HALF_WEIGHT_DISTANCE = 2;

/**
 * Averages each line's angle with those of the lines near it. An error of two
 * degrees is enough to miss a price at the far side of a menu.
 */
export function smoothAngles(lines: readonly TextBox[]): TextBox[] {
  return lines.map(({ text, box }) => {
    const neighbors = lines
      .filter(line => areParallel(box, line.box))
      .map(({ box: { center, angle, width } }) => {
        const [, offsetY] = rotatePoint(
          [center[0] - box.center[0], center[1] - box.center[1]],
          -box.angle,
        );
        const distance = offsetY / box.height / HALF_WEIGHT_DISTANCE;
        return { angle, weight: width ** 2 / (1 + distance ** 2) };
      });
    const sine = sumBy(
      neighbors,
      ({ angle, weight }) => weight * Math.sin(angle),
    );
    const cosine = sumBy(
      neighbors,
      ({ angle, weight }) => weight * Math.cos(angle),
    );
    return { text, box: { ...box, angle: Math.atan2(sine, cosine) } };
  });
}
