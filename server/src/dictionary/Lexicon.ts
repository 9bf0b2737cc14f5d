import {
  INFLECTED_CLASSES,
  type InflectedClass,
  listBaseForms,
  listRegularStems,
} from './inflection';
import { PronouncingDictionary } from './PronouncingDictionary';
import { type Sense, sumFrequencies } from './Sense';
import { loadSupplement, type Supplement } from './supplement';
import { WordNet } from './WordNet';
import { findWordNetSenses } from './wordNetSenses';

/** `was` is no plural of `WA`, nor `as` of `a`. */
const MIN_LENGTH_BEFORE_S = 3;

/** A word that the looked-up word is an inflected form of. */
export interface BaseForm {
  lemma: string;
  partOfSpeech: InflectedClass;
  /** The lemma's senses in that part of speech. */
  senses: Sense[];
}

/** WordNet and the supplement. Its methods take normalized words. */
export class Lexicon {
  private constructor(
    private readonly wordNet: WordNet,
    private readonly supplement: Supplement,
    readonly pronunciations: PronouncingDictionary,
  ) {}

  static async load(): Promise<Lexicon> {
    return new Lexicon(
      await WordNet.load(),
      await loadSupplement(),
      await PronouncingDictionary.load(),
    );
  }

  /** The supplement's senses come first, then WordNet's by sense number. */
  findSenses(word: string, partOfSpeech?: InflectedClass): Sense[] {
    return [
      ...this.findSupplementSenses(word, partOfSpeech),
      ...findWordNetSenses(this.wordNet, word, partOfSpeech),
    ];
  }

  /** `ownSenses` are those of `word` itself; they rule out chance likenesses. */
  findBaseForms(word: string, ownSenses: readonly Sense[]): BaseForm[] {
    const baseForms = INFLECTED_CLASSES.flatMap(
      partOfSpeech => this.findBaseForm(word, partOfSpeech) ?? [],
    );
    // `does` is not shown as the plural of `doe`, nor `boss` as that of `Bos`.
    const attestedForms = baseForms.filter(
      ({ senses }) => sumFrequencies(senses) > 0,
    );
    if (ownSenses.length === 0) {
      return attestedForms.length > 0 ? attestedForms : baseForms;
    }
    // Most words in -er are no comparatives: `number`, `offer`.
    const isAdjective = ownSenses.some(
      sense => sense.partOfSpeech === 'adjective',
    );
    const mayBeComparative = isAdjective || sumFrequencies(ownSenses) === 0;
    return attestedForms.filter(
      ({ partOfSpeech }) => partOfSpeech !== 'adjective' || mayBeComparative,
    );
  }

  private findSupplementSenses(
    word: string,
    partOfSpeech?: InflectedClass,
  ): Sense[] {
    return (this.supplement.get(word) ?? []).filter(
      sense => !partOfSpeech || sense.partOfSpeech === partOfSpeech,
    );
  }

  private findBaseForm(
    word: string,
    partOfSpeech: InflectedClass,
  ): BaseForm | undefined {
    const supplementStems = listRegularStems(word, partOfSpeech).filter(
      stem => this.findSupplementSenses(stem, partOfSpeech).length > 0,
    );
    for (const lemma of [
      ...listBaseForms(word, partOfSpeech),
      ...supplementStems,
    ]) {
      const isSymbol =
        lemma.length < MIN_LENGTH_BEFORE_S && word === `${lemma}s`;
      if (isSymbol) continue;
      const senses = this.findSenses(lemma, partOfSpeech);
      if (senses.length > 0) return { lemma, partOfSpeech, senses };
    }
    return undefined;
  }
}
