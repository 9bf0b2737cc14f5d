import type { LanguagePair, TranslationEngine } from './TranslationEngine';

export const PIVOT_LANGUAGE = 'en';

export interface RouteStep {
  engine: TranslationEngine;
  pair: LanguagePair;
}

/**
 * Chooses the first of `engines` that has the pair, or else the first for each
 * half of a pivot through English. Returns undefined if there is no route.
 */
export function findRoute(
  engines: readonly TranslationEngine[],
  { source, target }: LanguagePair,
): RouteStep[] | undefined {
  const findStep = (pair: LanguagePair): RouteStep | undefined => {
    const engine = engines.find(candidate => candidate.supportsPair(pair));
    return engine && { engine, pair };
  };
  const directStep = findStep({ source, target });
  if (directStep) return [directStep];

  const firstStep = findStep({ source, target: PIVOT_LANGUAGE });
  const secondStep = findStep({ source: PIVOT_LANGUAGE, target });
  return firstStep && secondStep && [firstStep, secondStep];
}

export async function translateAlongRoute(
  lines: readonly string[],
  route: readonly RouteStep[],
  signal: AbortSignal,
): Promise<string[]> {
  let translations = [...lines];
  for (const { engine, pair } of route) {
    translations = await engine.translateLines(translations, pair, signal);
  }
  return translations;
}

/** Lists the `languages` that some engine translates from or to. */
export function listEngineLanguages(
  engines: readonly TranslationEngine[],
  languages: readonly string[],
): string[] {
  const isSupported = (source: string, target: string): boolean =>
    engines.some(engine => engine.supportsPair({ source, target }));
  return languages.filter(language =>
    languages.some(
      other => isSupported(language, other) || isSupported(other, language),
    ),
  );
}
