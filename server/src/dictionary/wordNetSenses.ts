import { containsWord } from './inflection';
import { MAX_SENSE_COUNT, type Sense } from './Sense';
import { convertToAmericanSpelling } from './spelling';
import type { SenseIndexEntry, Synset, WordClass, WordNet } from './WordNet';

const MAX_SIMILAR_ADJECTIVE_COUNT = 5;
/** "See also" and "similar to". */
const SIMILARITY_POINTERS = ['^', '&'];
/** Marks slang, obscenities, slurs and trade names. */
const USAGE_DOMAIN_POINTER = ';u';

/** A gloss is a definition followed by quoted examples. */
const FIRST_EXAMPLE = /[;:,]\s*(?:e\.g\.,?\s*)?"/;

function formatText(text: string): string {
  return text
    .trim()
    .replaceAll('--', '—')
    .replace(/`([^`]*?)'(?!\w)/g, '‘$1’')
    .replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());
}

function parseGloss(gloss: string): { definition: string; examples: string[] } {
  const splitIndex = FIRST_EXAMPLE.exec(gloss)?.index ?? gloss.length;
  const definition = formatText(gloss.slice(0, splitIndex));
  return {
    definition: definition.replace(/[\s;:,]*$/, '').replace(/(?<![.!?])$/, '.'),
    examples: Array.from(
      gloss.slice(splitIndex).matchAll(/"([^"]+)"/g),
      ([, example = '']) => formatText(example),
    ),
  };
}

function hasRestrictedUsage({ pointers }: Synset): boolean {
  return pointers.some(({ symbol }) => symbol === USAGE_DOMAIN_POINTER);
}

/** Most adjectives are alone in their synset, and point to similar ones. */
function listSimilarAdjectives(wordNet: WordNet, synset: Synset): string[] {
  return synset.pointers
    .filter(({ symbol }) => SIMILARITY_POINTERS.includes(symbol))
    .flatMap(({ synsetOffset }) => {
      const similar = wordNet.readSynset('adjective', synsetOffset);
      const [word] = similar.words;
      if (!word || hasRestrictedUsage(similar)) return [];
      const entry = wordNet
        .findIndexEntries(word.toLowerCase())
        .find(candidate => candidate.synsetOffset === synsetOffset);
      // A word that is mostly used in another sense would mislead.
      return entry?.senseNumber === 1 && entry.tagCount > 0
        ? { word, tagCount: entry.tagCount }
        : [];
    })
    .sort((first, second) => second.tagCount - first.tagCount)
    .slice(0, MAX_SIMILAR_ADJECTIVE_COUNT)
    .map(({ word }) => word);
}

function listSynonyms(
  wordNet: WordNet,
  { wordClass, senseNumber, tagCount }: SenseIndexEntry,
  synset: Synset,
): string[] {
  const isRareSense = senseNumber > 1 && tagCount === 0;
  if (isRareSense || hasRestrictedUsage(synset)) return [];
  return wordClass === 'adjective' && senseNumber === 1
    ? [...synset.words, ...listSimilarAdjectives(wordNet, synset)]
    : synset.words;
}

/**
 * WordNet's tagged corpus is American, so the senses of a British spelling are
 * in no useful order: its first `centre` is a region of France.
 */
function listEntriesByFrequency(
  wordNet: WordNet,
  lemma: string,
): SenseIndexEntry[] {
  const entries = wordNet.findIndexEntries(lemma);
  const americanLemma = convertToAmericanSpelling(lemma);
  if (americanLemma === lemma) return entries;
  const americanEntries = wordNet.findIndexEntries(americanLemma);
  return entries
    .map(
      entry =>
        americanEntries.find(
          ({ wordClass, synsetOffset }) =>
            wordClass === entry.wordClass &&
            synsetOffset === entry.synsetOffset,
        ) ?? entry,
    )
    .sort((first, second) => second.tagCount - first.tagCount);
}

/** Reads only the senses that an entry can show, in `wordClass` if it is given. */
export function findWordNetSenses(
  wordNet: WordNet,
  lemma: string,
  wordClass?: WordClass,
): Sense[] {
  const key = lemma.replaceAll('_', ' ');
  const entries = listEntriesByFrequency(wordNet, key).filter(
    entry =>
      entry.senseNumber <= MAX_SENSE_COUNT &&
      (!wordClass || entry.wordClass === wordClass),
  );
  return entries.map(entry => {
    const synset = wordNet.readSynset(entry.wordClass, entry.synsetOffset);
    const { definition, examples } = parseGloss(synset.gloss);
    const word = synset.words.find(other => other.toLowerCase() === key) ?? key;
    // The capitalised synonyms of a common word are Latin names and symbols.
    const isCommonWord = word === key;
    return {
      word,
      partOfSpeech: entry.wordClass,
      definition,
      // The examples belong to the synset, and may all use its other words.
      example: examples.find(example => containsWord(example, key)) ?? null,
      synonyms: listSynonyms(wordNet, entry, synset).filter(
        synonym => !isCommonWord || synonym === synonym.toLowerCase(),
      ),
      frequency: entry.tagCount,
    };
  });
}
