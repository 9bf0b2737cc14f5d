import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { findLanguage } from '@tolka/contract';
import type { LanguagePair } from '../TranslationEngine';

export interface ModelFiles {
  /** The direction, as `formatDirection` writes it. */
  direction: string;
  modelPath: string;
  shortlistPath?: string;
  /** One shared vocabulary, or the source's and then the target's. */
  vocabularyPaths: string[];
}

export function formatDirection({ source, target }: LanguagePair): string {
  return `${source}-${target}`;
}

/** Parses `en-de` or `zh-Hans-en`; a language code can itself hold a hyphen. */
export function parseDirection(direction: string): LanguagePair | undefined {
  const [, sourceTag = '', targetTag = ''] =
    /^(en)-(.+)$/.exec(direction) ?? /^(.+)-(en)$/.exec(direction) ?? [];
  const source = findLanguage(sourceTag)?.code;
  const target = findLanguage(targetTag)?.code;
  return source && target && source !== target ? { source, target } : undefined;
}

async function listDirectory(directory: string): Promise<string[]> {
  const stats = statSync(directory, { throwIfNoEntry: false });
  return stats?.isDirectory() ? (await readdir(directory)).sort() : [];
}

/** Finds the files by Mozilla's names. Undefined if one is missing. */
export async function findModelFiles(
  directory: string,
  pair: LanguagePair,
): Promise<ModelFiles | undefined> {
  const fileNames = await listDirectory(directory);
  const findPaths = (pattern: RegExp): string[] =>
    fileNames
      .filter(fileName => pattern.test(fileName))
      .map(fileName => path.join(directory, fileName));

  const [modelPath] = findPaths(/^model\b.*\.bin$/);
  const [shortlistPath] = findPaths(/^lex\b.*\.bin$/);
  const sharedPaths = findPaths(/^vocab\b.*\.spm$/);
  const separatePaths = findPaths(/^(src|trg)vocab\b.*\.spm$/);
  const hasSeparatePaths = separatePaths.length === 2;
  if (!modelPath || (!hasSeparatePaths && sharedPaths.length !== 1)) {
    return undefined;
  }
  return {
    direction: formatDirection(pair),
    modelPath,
    shortlistPath,
    vocabularyPaths: hasSeparatePaths ? separatePaths : sharedPaths,
  };
}

/** Maps each direction that has a complete subdirectory to its files. */
export async function findInstalledModels(
  modelsDirectory: string,
): Promise<Map<string, ModelFiles>> {
  const models = new Map<string, ModelFiles>();
  for (const name of await listDirectory(modelsDirectory)) {
    const pair = parseDirection(name);
    if (!pair) continue;
    const files = await findModelFiles(path.join(modelsDirectory, name), pair);
    if (files) models.set(files.direction, files);
  }
  return models;
}
