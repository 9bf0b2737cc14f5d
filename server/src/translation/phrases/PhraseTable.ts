import { splitIntoSentences } from '../chunking/sentences';
import { isQuestion, matchFinalMark, normalizeWording } from './phraseText';

/** One language's phrases, by the ids of the contract's phrasebook. */
export type PhraseTexts = Readonly<Record<string, string>>;

/** Phrase ids by language. */
type Matches = Map<string, string>;

/** In this order, these take a phrase that languages share, such as "Hola". */
const WIDELY_SPOKEN_LANGUAGES =
  'en zh-Hans es hi ar fr pt ru id de ja it tr pl nl sv'.split(' ');

const QUESTION_WORD_START = /^(?:How|What|When|Where|Which)\b/;
const COMMAS = /[,،、，]/g;

function createKey(text: string, isAsked = isQuestion(text)): string {
  return normalizeWording(text) + (isAsked ? '?' : '');
}

/** The keys under which a language's `text` for `englishText` is found. */
function listKeys(text: string, englishText: string): string[] {
  // A question needs its mark, as "Es halal" is a statement, unless word order
  // (English), a particle (Thai) or a question word already makes it a question.
  const isMarkOptional =
    text === englishText ||
    !isQuestion(text) ||
    QUESTION_WORD_START.test(englishText);
  // A comma may be left out, but not moved: "No, ice please" asks for ice.
  return [text, text.replace(COMMAS, '')].flatMap(spelling => [
    createKey(spelling, isQuestion(englishText)),
    ...(isMarkOptional ? [createKey(spelling, false)] : []),
  ]);
}

/** Makes two sentences of two phrases: "Excuse me, where is the toilet?" */
function splitAfterOpeningPhrase(
  sentence: string,
  isPhrase: (text: string) => boolean,
): string[] {
  const commaIndex = sentence.search(COMMAS);
  if (commaIndex === -1 || isPhrase(sentence)) return [sentence];
  const clauses = [
    `${sentence.slice(0, commaIndex)}.`,
    sentence.slice(commaIndex + 1).trim(),
  ];
  return clauses.every(isPhrase) ? clauses : [sentence];
}

/** Translates whole sentences that are phrases, between any two of its languages. */
export class PhraseTable {
  private readonly matchesByKey = new Map<string, Matches>();

  /** `textsByLanguage` must hold `en`, which decides what is a question. */
  constructor(private readonly textsByLanguage: Map<string, PhraseTexts>) {
    const englishTexts = textsByLanguage.get('en') ?? {};
    for (const [language, texts] of textsByLanguage) {
      for (const [id, text] of Object.entries(texts)) {
        for (const key of listKeys(text, englishTexts[id] ?? '')) {
          this.addKey(key, language, id);
        }
      }
    }
  }

  get languages(): string[] {
    return [...this.textsByLanguage.keys()];
  }

  /** Finds a language in which `lines` consist of phrases only. */
  findLanguage(lines: readonly string[]): string | undefined {
    let languages = [...WIDELY_SPOKEN_LANGUAGES, ...this.languages];
    for (const line of lines) {
      for (const segment of this.splitAtPhrases(line)) {
        const matches = this.matchesByKey.get(createKey(segment));
        if (!matches) return undefined;
        languages = languages.filter(language => matches.has(language));
      }
    }
    return languages[0];
  }

  /**
   * Returns the sentences of `line` if one is a phrase, or else the whole line.
   * Without `language`, the phrases of every language count.
   */
  splitAtPhrases(line: string, language?: string): string[] {
    const isPhrase = (text: string): boolean => {
      const matches = this.matchesByKey.get(createKey(text));
      return matches !== undefined && (!language || matches.has(language));
    };
    if (isPhrase(line)) return [line];
    const sentences = splitIntoSentences(line, language ?? '').flatMap(
      sentence => splitAfterOpeningPhrase(sentence, isPhrase),
    );
    return sentences.some(isPhrase) ? sentences : [line];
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
