import {
  AUTO_DETECT,
  ENGINE_NAMES,
  type EngineName,
  LANGUAGES,
  type TranslateRequest,
  type TranslateResponse,
} from '@tolka/contract';
import { ServiceError } from '../ServiceError';
import type { TranslationService } from '../services';
import { assembleLines, listTranslatableSegments } from './chunking/chunks';
import type { LanguageDetector } from './detection/LanguageDetector';
import type { PhraseTable } from './phrases/PhraseTable';
import { parseLayout } from './protection/layout';
import { removeSpans } from './protection/protectedSpans';
import { translateProtected } from './protection/translateProtected';
import {
  findRoute,
  listEngineLanguages,
  PIVOT_LANGUAGE,
  translateAlongRoute,
} from './routing';
import type { LanguagePair, TranslationEngine } from './TranslationEngine';

export interface TranslatorParts {
  phraseTable: PhraseTable;
  /** In order of preference. */
  engines: readonly TranslationEngine[];
  detector: LanguageDetector;
}

interface TranslatedLines {
  translations: string[];
  /** The weakest engine used. */
  engine: EngineName | null;
}

/** Takes each line of a text to the phrase table or to the engines of its pair. */
export class Translator implements TranslationService {
  readonly engineStatuses: TranslationService['engineStatuses'];
  readonly languages: TranslationService['languages'];
  private readonly engineLanguages: string[];

  constructor(private readonly parts: TranslatorParts) {
    const { phraseTable, engines } = parts;
    this.engineLanguages = listEngineLanguages(
      engines,
      LANGUAGES.map(language => language.code),
    );
    const codes = new Set([...this.engineLanguages, ...phraseTable.languages]);
    this.languages = [...codes].map(code => ({
      code,
      phrasebookOnly: !this.engineLanguages.includes(code),
    }));
    const detail = `${phraseTable.languages.length} languages`;
    this.engineStatuses = [
      { name: 'Phrase table', isAvailable: true, detail },
      ...engines.map(engine => engine.status),
    ];
  }

  async translate(
    request: TranslateRequest,
    signal: AbortSignal,
  ): Promise<TranslateResponse> {
    const { text, target } = request;
    const { lines, assemble } = parseLayout(text);
    if (lines.length === 0) {
      return { result: text, detectedLang: null, engine: null };
    }

    const detectedLang =
      request.source === AUTO_DETECT ? await this.detectLanguage(lines) : null;
    const source = detectedLang ?? request.source;
    if (source === target) return { result: text, detectedLang, engine: null };

    const segmentsByLine = lines.map(line =>
      this.parts.phraseTable.splitAtPhrases(line, source),
    );
    const { translations, engine } = await this.translateLines(
      listTranslatableSegments(segmentsByLine),
      { source, target },
      signal,
    );
    const result = assemble(
      assembleLines(segmentsByLine, translations, target),
    );
    return { result, detectedLang, engine };
  }

  async close(): Promise<void> {
    const { engines, detector } = this.parts;
    await Promise.all([...engines, detector].map(part => part.close()));
  }

  private async detectLanguage(lines: readonly string[]): Promise<string> {
    const { phraseTable, detector } = this.parts;
    const language =
      phraseTable.findLanguage(lines) ??
      (await detector.detectLanguage({
        text: lines.map(removeSpans).join(' '),
        preferredLanguages: this.engineLanguages,
      }));
    if (language) return language;
    const message = 'text is in a script that no language of the catalogue has';
    throw new ServiceError('unsupported_language', message);
  }

  private async translateLines(
    lines: readonly string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<TranslatedLines> {
    const phrases = lines.map(line =>
      this.parts.phraseTable.translate(line, pair.source, pair.target),
    );
    const otherLines = lines.filter((_line, index) => !phrases[index]);
    const { translations, engine }: TranslatedLines =
      otherLines.length > 0
        ? await this.translateWithEngines(otherLines, pair, signal)
        : { translations: [], engine: 'phrase-table' };
    return {
      translations: phrases.map(phrase => phrase ?? translations.shift() ?? ''),
      engine,
    };
  }

  private async translateWithEngines(
    lines: readonly string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<TranslatedLines> {
    const route = findRoute(this.parts.engines, pair);
    if (!route) return this.translateFromEnglishPhrases(lines, pair, signal);
    return {
      translations: await translateProtected(lines, protectedLines =>
        translateAlongRoute(protectedLines, route, signal),
      ),
      engine:
        ENGINE_NAMES.findLast(name =>
          route.some(step => step.engine.name === name),
        ) ?? null,
    };
  }

  /** Phrases of a language without an engine still reach any engine's target. */
  private async translateFromEnglishPhrases(
    lines: readonly string[],
    { source, target }: LanguagePair,
    signal: AbortSignal,
  ): Promise<TranslatedLines> {
    const { phraseTable, engines } = this.parts;
    const phrases = lines.flatMap(
      line => phraseTable.translate(line, source, PIVOT_LANGUAGE) ?? [],
    );
    if (source !== PIVOT_LANGUAGE && phrases.length === lines.length) {
      const pair = { source: PIVOT_LANGUAGE, target };
      return this.translateWithEngines(phrases, pair, signal);
    }

    const isSourceServed =
      source === PIVOT_LANGUAGE ||
      findRoute(engines, { source, target: PIVOT_LANGUAGE });
    throw new ServiceError(
      'unsupported_language',
      `no engine translates free text from ${source} to ${target}`,
      isSourceServed ? target : source,
    );
  }
}
