import type { DictionaryEntry } from '@tolka/contract';
import type { BaseForm, Lexicon } from './Lexicon';
import {
  createMeanings,
  groupByPartOfSpeech,
  type SenseGroup,
  sortByFrequency,
} from './meanings';
import { type Sense, sumFrequencies } from './Sense';
import { listSpellings } from './spelling';

export type Entry = Omit<DictionaryEntry, 'audioUrl'>;

/** The share of a lemma's occurrences that is credited to one inflected form. */
const INFLECTED_FORM_SHARE = 0.1;
const MAX_BASE_FORM_SENSE_COUNT = 3;

/** Presents the main senses of `see` as senses of `saw`. */
function createBaseFormGroup(word: string, baseForm: BaseForm): SenseGroup {
  const { lemma, partOfSpeech, senses } = baseForm;
  return {
    partOfSpeech,
    frequency: sumFrequencies(senses) * INFLECTED_FORM_SHARE,
    senses: senses.slice(0, MAX_BASE_FORM_SENSE_COUNT).map(sense => ({
      ...sense,
      word,
      phonetic: undefined,
      definition: `(form of “${lemma}”) ${sense.definition}`,
      synonyms: [lemma],
    })),
  };
}

/** The senses of `go` for `went`, with the part of speech of `went` first. */
function listLemmaGroups(
  lemmaSenses: readonly Sense[],
  baseForms: readonly BaseForm[],
): SenseGroup[] {
  const groups = sortByFrequency(groupByPartOfSpeech(lemmaSenses));
  const isInflected = (group: SenseGroup): boolean =>
    baseForms.some(form => form.partOfSpeech === group.partOfSpeech);
  return [
    ...groups.filter(isInflected),
    ...groups.filter(group => !isInflected(group)),
  ];
}

function findSenseGroups(lexicon: Lexicon, word: string): SenseGroup[] {
  const ownSenses = lexicon.findSenses(word);
  const baseForms = lexicon.findBaseForms(word, ownSenses);
  const [lemma, otherLemma] = new Set(baseForms.map(form => form.lemma));
  if (ownSenses.length === 0 && lemma && !otherLemma) {
    return listLemmaGroups(lexicon.findSenses(lemma), baseForms);
  }
  return sortByFrequency([
    ...groupByPartOfSpeech(ownSenses),
    ...baseForms.map(form => createBaseFormGroup(word, form)),
  ]);
}

/** Finds the entry for what a user typed. */
export function findEntry(lexicon: Lexicon, query: string): Entry | undefined {
  for (const spelling of listSpellings(query)) {
    const groups = findSenseGroups(lexicon, spelling);
    const firstSense = groups[0]?.senses[0];
    if (!firstSense) continue;
    const { word, phonetic = lexicon.pronunciations.transcribe(word) } =
      firstSense;
    return {
      word,
      phonetic: phonetic ? `/${phonetic}/` : null,
      meanings: createMeanings(word, groups),
    };
  }
  return undefined;
}
