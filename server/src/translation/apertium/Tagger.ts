import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import { type Command, ProcessChain } from './ProcessChain';

const NEW_CLASS_WARNING = 'A new ambiguity class was found';

/**
 * The part-of-speech tagger, the one stage that keeps state between frames.
 *
 * When `apertium-tagger` meets an ambiguity class that its model lacks, it
 * overwrites the tags that it allows for unknown words (see
 * `find_similar_ambiguity_class` in its tagger_utils.cc), which changes later
 * translations. It reports such a class under `--debug`, so it is given one
 * frame at a time and replaced after a frame that it reports.
 */
export class Tagger {
  private readonly queue = new PQueue({ concurrency: 1 });
  private chain: ProcessChain;
  private diagnostics = '';

  constructor(
    private readonly command: Command,
    private readonly stallTimeoutMs: number,
  ) {
    this.chain = this.startChain();
  }

  get isRunning(): boolean {
    return this.chain.isRunning;
  }

  process(payload: string): Promise<string> {
    return this.queue.add(async () => {
      const output = await this.chain.process(payload);
      await this.replaceIfModified();
      return output;
    });
  }

  close(): Promise<void> {
    return this.chain.close();
  }

  private startChain(): ProcessChain {
    const { program, programArguments } = this.command;
    return new ProcessChain(
      [{ program, programArguments: ['--debug', ...programArguments] }],
      {
        stallTimeoutMs: this.stallTimeoutMs,
        onDiagnostics: text => (this.diagnostics += text),
      },
    );
  }

  private async replaceIfModified(): Promise<void> {
    // The warning is written before the frame, but to another pipe. A complete
    // poll phase, which reads that pipe, lies between two immediates.
    await setImmediate();
    await setImmediate();
    const isModified = this.diagnostics.includes(NEW_CLASS_WARNING);
    this.diagnostics = '';
    if (isModified && this.isRunning) {
      void this.chain.close();
      this.chain = this.startChain();
    }
  }
}
