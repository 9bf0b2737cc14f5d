import phrasebook from './phrases.json';

export const PHRASE_CATEGORIES = [
  'greetings',
  'travel',
  'food',
  'shopping',
  'health',
  'business',
  'emergencies',
] as const;
export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number];

export interface Phrase {
  /** Keys the server's phrase table and the app's cache; never reused. */
  id: string;
  category: PhraseCategory;
  englishText: string;
}

export const PHRASES = phrasebook as readonly Phrase[];
