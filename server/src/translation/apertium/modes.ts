import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LanguagePair } from '../TranslationEngine';
import { type ModeStages, parseModeFile } from './modeFile';

/** Where Debian's language packages install their `.mode` files. */
export const MODES_DIRECTORY = '/usr/share/apertium/modes';

export const MODES_BY_DEBIAN_PACKAGE: Record<string, readonly string[]> = {
  'apertium-eng-spa': ['eng-spa', 'spa-eng'],
  'apertium-eng-cat': ['eng-cat'],
  'apertium-fra-cat': ['fra-cat', 'cat-fra'],
  'apertium-fr-es': ['fr-es', 'es-fr'],
  'apertium-es-pt': ['pt-es', 'es-pt_BR'],
  'apertium-spa-ita': ['ita-spa', 'spa-ita'],
  'apertium-spa-cat': ['cat-spa', 'spa-cat'],
  'apertium-es-gl': ['gl-es', 'es-gl'],
  'apertium-eo-en': ['eo-en', 'en-eo'],
};

/** Most pairs go through Spanish, which has a mode for every language but eo. */
const SPANISH_MODES: Record<string, { to: string[]; from: string[] }> = {
  en: { to: ['eng-spa'], from: ['spa-eng'] },
  es: { to: [], from: [] },
  fr: { to: ['fr-es'], from: ['es-fr'] },
  pt: { to: ['pt-es'], from: ['es-pt_BR'] },
  it: { to: ['ita-spa'], from: ['spa-ita'] },
  ca: { to: ['cat-spa'], from: ['spa-cat'] },
  gl: { to: ['gl-es'], from: ['es-gl'] },
  eo: { to: ['eo-en', 'eng-spa'], from: ['spa-eng', 'en-eo'] },
};

/** The pairs that have a better route than the one through Spanish. */
const MODES_BY_PAIR: Record<string, string[]> = {
  'en>eo': ['en-eo'],
  'eo>en': ['eo-en'],
  'en>fr': ['eng-cat', 'cat-fra'],
  'eo>fr': ['eo-en', 'eng-cat', 'cat-fra'],
  'ca>fr': ['cat-fra'],
  'fr>ca': ['fra-cat'],
};

export const APERTIUM_LANGUAGES = Object.keys(SPANISH_MODES);

/** Lists the modes that a text goes through; empty if the pair has none. */
export function listModes({ source, target }: LanguagePair): string[] {
  const toSpanish = SPANISH_MODES[source]?.to;
  const fromSpanish = SPANISH_MODES[target]?.from;
  if (!toSpanish || !fromSpanish || source === target) return [];
  return MODES_BY_PAIR[`${source}>${target}`] ?? [...toSpanish, ...fromSpanish];
}

export function readInstalledModes(
  modesDirectory: string,
): Map<string, ModeStages> {
  const stagesByMode = new Map<string, ModeStages>();
  for (const mode of Object.values(MODES_BY_DEBIAN_PACKAGE).flat()) {
    const modePath = path.join(modesDirectory, `${mode}.mode`);
    if (existsSync(modePath)) {
      stagesByMode.set(mode, parseModeFile(readFileSync(modePath, 'utf8')));
    }
  }
  return stagesByMode;
}
