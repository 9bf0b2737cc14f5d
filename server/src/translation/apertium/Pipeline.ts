import type { ModeStages } from './modeFile';
import { ProcessChain } from './ProcessChain';
import { decodeStream, encodeStream } from './streamFormat';
import { Tagger } from './Tagger';

/**
 * Rare readings of very common words: English "I" as a Roman numeral, and
 * Spanish "para" as "may give birth". The taggers' models lack these
 * ambiguities, so they would choose badly and then have to be replaced.
 */
const RARE_READINGS =
  /(?<=\^I)\/I<num>[^/$]*(?=\/prpers<)|(?<=\^[Pp]ara\/[^$]*)\/[Pp]arir<[^/$]*/g;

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
      readings.replace(RARE_READINGS, ''),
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
