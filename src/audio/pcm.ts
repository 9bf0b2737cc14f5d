import type { PcmBuffer } from './AudioInput';

const FULL_SCALE = 32_768;

/** Room noise peaks below this level, which keeps it off the meter. */
const METER_FLOOR_DBFS = -32;

/** Amplitudes below one count as one, so that digital silence is finite. */
function convertToDbfs(amplitude: number): number {
  return 20 * Math.log10(Math.max(amplitude, 1) / FULL_SCALE);
}

export function getDurationMs({ samples, sampleRate }: PcmBuffer): number {
  return (samples.length * 1_000) / sampleRate;
}

export function measureRmsDbfs({ samples }: PcmBuffer): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return convertToDbfs(Math.sqrt(energy / samples.length));
}

/** Maps the buffer's peak to a bar height between 0 and 1. */
export function measureMeterLevel({ samples }: PcmBuffer): number {
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  return Math.max(0, 1 - convertToDbfs(peak) / METER_FLOOR_DBFS);
}
