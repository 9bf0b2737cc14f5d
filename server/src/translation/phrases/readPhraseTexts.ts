import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PHRASES } from '@tolka/contract';
import { resolveDataPath } from '../../paths';
import type { PhraseTexts } from './PhraseTable';

/** Reads English from the contract, and the rest from data/phrase-table/. */
export async function readPhraseTexts(): Promise<Map<string, PhraseTexts>> {
  const directory = resolveDataPath('phrase-table');
  const englishTexts = Object.fromEntries(
    PHRASES.map(({ id, englishText }) => [id, englishText]),
  );
  const textsByLanguage = new Map<string, PhraseTexts>([['en', englishTexts]]);
  for (const fileName of await readdir(directory)) {
    const { name: language, ext } = path.parse(fileName);
    if (ext !== '.json') continue;
    const content = await readFile(path.join(directory, fileName), 'utf8');
    textsByLanguage.set(language, JSON.parse(content));
  }
  return textsByLanguage;
}
