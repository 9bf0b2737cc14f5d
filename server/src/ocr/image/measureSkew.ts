import { maxBy } from '../statistics';
import { LINE_HEIGHT, type LineImage } from './cropLine';

const MAX_SKEW_DEGREES = 5;
const SKEW_STEP_DEGREES = 0.25;
const STRIP_WIDTH = 8;

/** Sums the ink of each row, for each vertical strip of the line. */
function getStripProfiles({
  pixels,
  width,
  height,
}: LineImage): Float32Array[] {
  const stripCount = Math.ceil(width / STRIP_WIDTH);
  const profiles = Array.from(
    { length: stripCount },
    () => new Float32Array(height),
  );
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      profiles[Math.floor(x / STRIP_WIDTH)]![y]! +=
        255 - pixels[y * width + x]!;
    }
  }
  return profiles;
}

/** Projects the ink along `angle`; baselines then show as steps in the profile. */
function getSharpness(
  profiles: readonly Float32Array[],
  angle: number,
): number {
  let previousInk = 0;
  let sharpness = 0;
  for (let y = 0; y < LINE_HEIGHT; y++) {
    let ink = 0;
    for (let index = 0; index < profiles.length; index++) {
      const position = y + (index - profiles.length / 2) * STRIP_WIDTH * angle;
      const row = Math.floor(position);
      const fraction = position - row;
      const profile = profiles[index]!;
      ink +=
        (profile[row] ?? 0) * (1 - fraction) +
        (profile[row + 1] ?? 0) * fraction;
    }
    sharpness += (ink - previousInk) ** 2;
    previousInk = ink;
  }
  return sharpness;
}

/** Returns the angle of the text within its line image, in radians clockwise. */
export function measureSkew(line: LineImage): number {
  const profiles = getStripProfiles(line);
  const stepCount = MAX_SKEW_DEGREES / SKEW_STEP_DEGREES;
  const angles = Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) =>
      ((index - stepCount + 0.5) * SKEW_STEP_DEGREES * Math.PI) / 180,
  );
  return maxBy(angles, angle => getSharpness(profiles, angle)) ?? 0;
}
