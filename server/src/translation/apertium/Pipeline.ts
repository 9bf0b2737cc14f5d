import type { ModeStages } from './modeFile';
import { ProcessChain } from './ProcessChain';
import { decodeStream, encodeStream } from './streamFormat';
import { Tagger } from './Tagger';

/**
 * The English analysers also read "I" as a Roman numeral. The taggers' models
 * lack that ambiguity, so they mistag the verb after it and must be replaced.
 */
const NUMERAL_READING_OF_PRONOUN = /(?<=\^I)\/I<num>[^/$]*(?=\/prpers<)/g;

/** The running processes of one Apertium mode, such as `eng-spa`. */
export class Pipeline {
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
    const readings = await this.analysis.process(encodeStream(sentence));
    const taggedWords = await this.tagger.process(
      readings.replace(NUMERAL_READING_OF_PRONOUN, ''),
    );
    return decodeStream(await this.generation.process(taggedWords));
  }

  async close(): Promise<void> {
    await Promise.all(this.parts.map(part => part.close()));
  }

  private get parts(): (ProcessChain | Tagger)[] {
    return [this.analysis, this.tagger, this.generation];
  }
}
