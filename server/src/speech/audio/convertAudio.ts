import libsamplerate from '@alexanderolsen/libsamplerate-js';
import { ENGINE_SAMPLE_RATE } from '../SpeechEngine';
import type { WavAudio } from './parseWav';
import { SAMPLE_READERS } from './sampleReaders';

const FULL_SCALE = 2 ** 15;

function mixToMono(audio: WavAudio): Float32Array {
  const { data, bytesPerSample, channelCount } = audio;
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  const readSample = SAMPLE_READERS[audio.encoding];
  return new Float32Array(audio.frameCount).map((_, frameIndex) => {
    let sum = 0;
    for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
      const sampleIndex = frameIndex * channelCount + channelIndex;
      sum += readSample(view, sampleIndex * bytesPerSample);
    }
    return sum / channelCount;
  });
}

/** Floats and the resampler's output can exceed full scale; NaN becomes 0. */
function convertToInt16(samples: Float32Array): Int16Array {
  return Int16Array.from(samples, sample =>
    Math.min(
      Math.max(Math.round(sample * FULL_SCALE), -FULL_SCALE),
      FULL_SCALE - 1,
    ),
  );
}

/** Converts to mono at `ENGINE_SAMPLE_RATE`. Blocks its thread meanwhile. */
export async function convertAudio(audio: WavAudio): Promise<Int16Array> {
  const resampler = await libsamplerate.create(
    1,
    audio.sampleRate,
    ENGINE_SAMPLE_RATE,
    { converterType: libsamplerate.ConverterType.SRC_SINC_FASTEST },
  );
  try {
    return convertToInt16(resampler.simple(mixToMono(audio)));
  } finally {
    resampler.destroy();
  }
}
