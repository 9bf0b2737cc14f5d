import { constants } from 'node:os';
import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import { encodeFrame } from './framing';
import { ProcessChain, SIGNAL_SEQUENCE_NUMBER } from './ProcessChain';

const NEW_CLASS_WARNING = 'A new ambiguity class was found';

/** Runs `command` again, after an acknowledgement, whenever SIGUSR1 ends it. */
function createRestartLoop(command: string): string {
  const exitStatus = 128 + constants.signals.SIGUSR1;
  const frame = encodeFrame('', SIGNAL_SEQUENCE_NUMBER).replace('\0', '\\000');
  return `while ${command}; [ $? = ${exitStatus} ]; do printf '${frame}'; done`;
}

/**
 * The part-of-speech tagger, the one stage that keeps state between frames.
 *
 * When `apertium-tagger` meets an ambiguity class that its model lacks, it
 * overwrites the tags that it allows for unknown words (see
 * `find_similar_ambiguity_class` in its tagger_utils.cc), which changes later
 * translations. It reports such a class under `--debug`, so it is given one
 * frame at a time and restarted after a frame that it reports.
 */
export class Tagger {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly chain: ProcessChain;
  private diagnostics = '';

  constructor(command: string, stallTimeoutMs: number) {
    this.chain = new ProcessChain([createRestartLoop(`${command} --debug`)], {
      stallTimeoutMs,
      onDiagnostics: text => (this.diagnostics += text),
    });
  }

  get isRunning(): boolean {
    return this.chain.isRunning;
  }

  process(payload: string): Promise<string> {
    return this.queue.add(async () => {
      const output = await this.chain.process(payload);
      await this.restartIfModified();
      return output;
    });
  }

  close(): Promise<void> {
    return this.chain.close();
  }

  private async restartIfModified(): Promise<void> {
    // The warning is written before the frame, but to another pipe. A complete
    // poll phase, which reads that pipe, lies between two immediates.
    await setImmediate();
    await setImmediate();
    const isModified = this.diagnostics.includes(NEW_CLASS_WARNING);
    this.diagnostics = '';
    if (isModified) await this.chain.interrupt();
  }
}
