import type { Microphone } from '@/device/microphone';

const SAMPLE_RATE = 16_000;
const BUFFER_LENGTH = 2_048;

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

// A phone delivers unprocessed audio too.
function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  });
}

/** expo-audio yields no PCM stream in a browser, so this uses Web Audio. */
export function createBrowserMicrophone(): Microphone {
  let recording: { stream: MediaStream; context: AudioContext } | null = null;

  async function getPermission(): Promise<{ granted: boolean }> {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return { granted: state === 'granted' };
  }

  return {
    permission: {
      get: getPermission,
      request: () =>
        openStream()
          .then(closeStream)
          .then(
            () => ({ granted: true }),
            () => ({ granted: false }),
          ),
    },

    isOpen: () => recording !== null,

    async start(onBuffer) {
      const stream = await openStream();
      const context = new AudioContext({ sampleRate: SAMPLE_RATE });
      const processor = context.createScriptProcessor(BUFFER_LENGTH, 1, 1);
      processor.onaudioprocess = ({ inputBuffer }) =>
        onBuffer({
          sampleRate: inputBuffer.sampleRate,
          samples: Int16Array.from(
            inputBuffer.getChannelData(0),
            sample => Math.max(-1, Math.min(1, sample)) * 0x7fff,
          ),
        });
      context.createMediaStreamSource(stream).connect(processor);
      processor.connect(context.destination);
      recording = { stream, context };
    },

    async stop() {
      if (!recording) return;
      const { stream, context } = recording;
      recording = null;
      closeStream(stream);
      await context.close();
    },
  };
}
