import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { readConfig, VARIABLE_NAMES } from './config';

describe('.env.example', () => {
  const example = parseEnv(
    readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'),
  ) as NodeJS.ProcessEnv;

  it('lists every variable', () => {
    expect(Object.keys(example)).toEqual(
      expect.arrayContaining(VARIABLE_NAMES),
    );
  });

  it('holds the defaults', () => {
    expect(readConfig(example)).toEqual(readConfig({}));
  });
});

describe('readConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(readConfig({})).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      trustedProxies: [],
    });
  });

  it('treats an empty variable as unset', () => {
    expect(readConfig({ LLM_BASE_URL: '' }).llm).toBeUndefined();
  });

  it('resolves aliases in LLM_LANGUAGES', () => {
    const config = readConfig({
      LLM_BASE_URL: 'http://127.0.0.1:11434/v1',
      LLM_LANGUAGES: 'en, zh-TW',
    });
    expect(config.llm?.languages).toEqual(['en', 'zh-Hant']);
  });

  it('reduces CORS_ORIGINS to origins', () => {
    const config = readConfig({ CORS_ORIGINS: 'https://app.example:443/' });
    expect(config.corsOrigins).toEqual(['https://app.example']);
  });

  it.each([
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['LLM_BASE_URL', 'http://127.0.0.1:11434'],
    ['LLM_LANGUAGES', 'en,xx'],
  ])('names an invalid %s', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(name);
  });
});
