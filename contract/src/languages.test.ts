import { describe, expect, it } from 'vitest';
import { findLanguage, LANGUAGES } from './languages';

describe('LANGUAGES', () => {
  it('holds 120 distinct codes', () => {
    expect(new Set(LANGUAGES.map(language => language.code)).size).toBe(120);
  });
});

describe('findLanguage', () => {
  it.each([
    ['zh', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['zh-Hant-HK', 'zh-Hant'],
    ['iw', 'he'],
    ['no', 'nb'],
    ['pt-BR', 'pt'],
    ['tl', 'fil'],
    ['ZH-hant', 'zh-Hant'],
  ])('resolves %s to %s', (tag, expectedCode) => {
    expect(findLanguage(tag)?.code).toBe(expectedCode);
  });

  it.each(['', 'xx', 'constructor'])('finds nothing for "%s"', tag => {
    expect(findLanguage(tag)).toBeUndefined();
  });
});
