import { LANGUAGES } from '@tolka/contract';
import iconv from 'iconv-lite';

/** ISO 15924 codes that stand for other Unicode scripts. */
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Hiragana', 'Katakana', 'Han'],
  Kore: ['Hangul'],
};

const PATTERNS_BY_SCRIPT = new Map(
  LANGUAGES.map(({ script }) => {
    const classes = (UNICODE_SCRIPTS[script] ?? [script]).map(
      name => String.raw`\p{Script=${name}}`,
    );
    return [script, new RegExp(classes.join('|'), 'u')];
  }),
);

/** Lists the languages whose script occurs in `text`. */
export function listLanguagesByScript(text: string): string[] {
  const scripts = [...PATTERNS_BY_SCRIPT]
    .filter(([, pattern]) => pattern.test(text))
    .map(([script]) => script);
  return LANGUAGES.filter(({ script }) => scripts.includes(script)).map(
    ({ code }) => code,
  );
}

/** GB 2312, the simplified set, is the part of GBK with both bytes above 0xA0. */
function isInSimplifiedSet(character: string): boolean {
  return iconv.encode(character, 'gbk').every(byte => byte > 0xa0);
}

/** Big5 is the traditional set. iconv-lite writes a single `?` for the rest. */
function isInTraditionalSet(character: string): boolean {
  return iconv.encode(character, 'cp950').length === 2;
}

/** Neither detector tells the two ways of writing Chinese apart. */
export function detectChineseVariant(text: string): 'zh-Hans' | 'zh-Hant' {
  const characters = text.match(/\p{Script=Han}/gu) ?? [];
  const simplifiedCount = characters.filter(isInSimplifiedSet).length;
  const traditionalCount = characters.filter(isInTraditionalSet).length;
  return traditionalCount > simplifiedCount ? 'zh-Hant' : 'zh-Hans';
}
