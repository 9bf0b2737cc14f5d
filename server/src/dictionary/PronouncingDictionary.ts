import { dictionary as cmuDictionary } from 'cmu-pronouncing-dictionary';
import { z } from 'zod';
import { convertArpabetToIpa } from './arpabet';
import { readDataTable } from './readDataTable';

const heteronymSchema = z.tuple([z.string(), z.string()]);

function findInCmuDictionary(word: string): string | undefined {
  if (!Object.hasOwn(cmuDictionary, word)) return undefined;
  // Some entries end in a comment.
  const [arpabet = ''] = cmuDictionary[word]?.split(' #') ?? [];
  return convertArpabetToIpa(arpabet);
}

/** American English pronunciations from CMUdict. None is guessed from spelling. */
export class PronouncingDictionary {
  /**
   * @param heteronyms Words whose first pronunciation in CMUdict is not that of
   * their first meaning: there, `wind` rhymes with `find`.
   */
  private constructor(private readonly heteronyms: Map<string, string>) {}

  static async load(): Promise<PronouncingDictionary> {
    const rows = await readDataTable('heteronyms', heteronymSchema);
    return new PronouncingDictionary(new Map(rows));
  }

  /** Returns IPA, or undefined if any word of `headword` is unknown. */
  transcribe(headword: string): string | undefined {
    const key = headword.toLowerCase();
    const transcription = this.heteronyms.get(key) ?? findInCmuDictionary(key);
    if (transcription) return transcription;

    // Nothing tells which reading a heteronym has in a phrase that is not listed.
    const parts = key
      .split(/[ -]/)
      .map(word =>
        this.heteronyms.has(word) ? undefined : findInCmuDictionary(word),
      );
    return parts.includes(undefined) ? undefined : parts.join(' ');
  }
}
