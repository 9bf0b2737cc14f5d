import type { ModeStages } from './modeFile';
import { ProcessChain } from './ProcessChain';
import { removeRareReadings } from './rareReadings';
import { decodeStream, encodeStream } from './streamFormat';
import { Tagger } from './Tagger';

/** The running processes of one Apertium mode, such as `eng-spa`. */
export class Pipeline {
  /** The number of sentences that it has been given. */
  sentenceCount = 0;

  private readonly analysis: ProcessChain;
  private readonly tagger: Tagger;
  private readonly generation: ProcessChain;

  constructor(stages: ModeStages, stallTimeoutMs: number) {
    this.analysis = new ProcessChain(stages.analysis, { stallTimeoutMs });
    this.tagger = new Tagger(stages.tagger, stallTimeoutMs);
    this.generation = new ProcessChain(stages.generation, { stallTimeoutMs });
  }

  get isRunning(): boolean {
    return this.parts.every(part => part.isRunning);
  }

  async translate(sentence: string): Promise<string> {
    this.sentenceCount += 1;
    const readings = await this.analysis.process(encodeStream(sentence));
    const taggedWords = await this.tagger.process(removeRareReadings(readings));
    return decodeStream(await this.generation.process(taggedWords));
  }

  async close(): Promise<void> {
    await Promise.all(this.parts.map(part => part.close()));
  }

  private get parts(): (ProcessChain | Tagger)[] {
    return [this.analysis, this.tagger, this.generation];
  }
}
