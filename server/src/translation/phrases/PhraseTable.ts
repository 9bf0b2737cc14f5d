import { isQuestion, matchFinalMark, normalizeWording } from './phraseText';

/** One language's phrases, by the ids of the contract's phrasebook. */
export type PhraseTexts = Readonly<Record<string, string>>;

/** Phrase ids by language. */
type Matches = Map<string, string>;

/** In this order, these take a phrase that languages share, such as "Hola". */
const WIDELY_SPOKEN_LANGUAGES =
  'en zh-Hans es hi ar fr pt ru id de ja it tr pl nl sv'.split(' ');

function createKey(text: string, isAsked = isQuestion(text)): string {
  return normalizeWording(text) + (isAsked ? '?' : '');
}

/** Translates whole lines that are phrases, between any two of its languages. */
export class PhraseTable {
  private readonly matchesByKey = new Map<string, Matches>();

  /** `textsByLanguage` must hold `en`, which decides what is a question. */
  constructor(private readonly textsByLanguage: Map<string, PhraseTexts>) {
    const englishTexts = textsByLanguage.get('en') ?? {};
    for (const [language, texts] of textsByLanguage) {
      for (const [id, text] of Object.entries(texts)) {
        const isAsked = isQuestion(englishTexts[id] ?? '');
        this.addKey(createKey(text, isAsked), language, id);
        // A question needs its mark, as "Es halal" is a statement, unless word
        // order (English) or a particle (Thai) already makes it a question.
        if (language === 'en' || !isQuestion(text)) {
          this.addKey(createKey(text, false), language, id);
        }
      }
    }
  }

  get languages(): string[] {
    return [...this.textsByLanguage.keys()];
  }

  /** Finds a language in which every one of `lines` is a phrase. */
  findLanguage(lines: readonly string[]): string | undefined {
    let languages = [...WIDELY_SPOKEN_LANGUAGES, ...this.languages];
    for (const line of lines) {
      const matches = this.matchesByKey.get(createKey(line));
      if (!matches) return undefined;
      languages = languages.filter(language => matches.has(language));
    }
    return languages[0];
  }

  /** Returns undefined if `line` is no phrase or a language has no table. */
  translate(line: string, source: string, target: string): string | undefined {
    const id = this.matchesByKey.get(createKey(line))?.get(source);
    const translation = id && this.textsByLanguage.get(target)?.[id];
    return translation ? matchFinalMark(translation, line) : undefined;
  }

  private addKey(key: string, language: string, id: string): void {
    const matches: Matches = this.matchesByKey.get(key) ?? new Map();
    // Where a language has one wording for two phrases, the first one counts.
    if (!matches.has(language)) matches.set(language, id);
    this.matchesByKey.set(key, matches);
  }
}
