/** About 100 ms of mono audio. Devices deliver 16, 44.1 or 48 kHz. */
export interface PcmBuffer {
  samples: Int16Array;
  sampleRate: number;
}

/** A microphone. The receiver keeps each buffer, so none may be reused. */
export interface AudioInput {
  start(onBuffer: (buffer: PcmBuffer) => void): Promise<void>;
  stop(): Promise<void>;
}
