import type { Microphone } from '@/device/microphone';

const SAMPLE_RATE = 16_000;
const BUFFER_LENGTH = 1_600;

/** Runs on the audio thread, so a busy page delays buffers but loses none. */
const PROCESSOR_SOURCE = `
  registerProcessor('pcm', class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      for (const sample of channel) {
        this.samples.push(Math.max(-1, Math.min(1, sample)) * 0x7fff);
      }
      if (this.samples.length >= ${BUFFER_LENGTH}) {
        this.port.postMessage(Int16Array.from(this.samples.splice(0)));
      }
      return true;
    }
  });
`;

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
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
      );
      const processor = new AudioWorkletNode(context, 'pcm');
      processor.port.onmessage = ({ data: samples }) =>
        onBuffer({ sampleRate: context.sampleRate, samples });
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
