import type { Meaning, PartOfSpeech } from '@tolka/contract';
import { listBaseForms } from './inflection';
import { MAX_SENSE_COUNT, type Sense, sumFrequencies } from './Sense';

const MAX_SYNONYM_COUNT = 8;
/** The synonyms of a much rarer sense would mislead: `firm` for `house`. */
const MIN_SYNONYM_FREQUENCY_RATIO = 0.1;
/** Where the corpus does not decide, the part of speech with more senses leads. */
const FREQUENCY_PER_SENSE = 0.01;

/** The senses of one lemma in one part of speech. */
export interface SenseGroup {
  partOfSpeech: PartOfSpeech;
  senses: Sense[];
  frequency: number;
}

export function groupByPartOfSpeech(senses: readonly Sense[]): SenseGroup[] {
  const partsOfSpeech = new Set(senses.map(sense => sense.partOfSpeech));
  return Array.from(partsOfSpeech, partOfSpeech => {
    const members = senses.filter(sense => sense.partOfSpeech === partOfSpeech);
    return {
      partOfSpeech,
      senses: members,
      frequency: sumFrequencies(members) + FREQUENCY_PER_SENSE * members.length,
    };
  });
}

/** Groups of equal frequency, the supplement's among them, keep their order. */
export function sortByFrequency(groups: readonly SenseGroup[]): SenseGroup[] {
  return groups.toSorted((first, second) =>
    first.frequency === second.frequency
      ? 0
      : second.frequency - first.frequency,
  );
}

function createDefinition(
  headword: string,
  { word, definition, example }: Sense,
): Meaning['definitions'][number] {
  // Shows that helium is written `He`, and that the country is `Turkey`.
  const label = word === headword ? '' : `(${word}) `;
  return { definition: label + definition, example };
}

function listSynonyms(headword: string, senses: readonly Sense[]): string[] {
  const getLetters = (word: string): string =>
    word.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  const minFrequency =
    MIN_SYNONYM_FREQUENCY_RATIO * (senses[0]?.frequency ?? 0);
  const synonyms = senses
    .filter(sense => sense.word === senses[0]?.word)
    .filter(sense => sense.frequency >= minFrequency)
    .flatMap(sense => sense.synonyms)
    .filter(synonym => getLetters(synonym) !== getLetters(headword))
    .filter(synonym => !listBaseForms(synonym, 'adjective').includes(headword));
  return [...new Set(synonyms)].slice(0, MAX_SYNONYM_COUNT);
}

/** Makes one meaning for each part of speech, in the order of `groups`. */
export function createMeanings(
  headword: string,
  groups: readonly SenseGroup[],
): Meaning[] {
  return groupByPartOfSpeech(groups.flatMap(group => group.senses)).map(
    ({ partOfSpeech, senses }) => ({
      partOfSpeech,
      definitions: senses
        .slice(0, MAX_SENSE_COUNT)
        .map(sense => createDefinition(headword, sense)),
      synonyms: listSynonyms(headword, senses),
    }),
  );
}
