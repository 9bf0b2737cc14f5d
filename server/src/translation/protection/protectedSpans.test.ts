import { describe, expect, it } from 'vitest';
import { divideLine, insertPlaceholders, restoreSpans } from './protectedSpans';

describe('divideLine', () => {
  it.each([
    'https://example.org/red-house?day=2',
    'https://en.wikipedia.org/wiki/Bat_(animal)',
    'www.example.org/red-house',
    'report.pdf',
    'ana.lópez+trip@example.co.uk',
    '@red_house',
    '#summer',
    '`git push`',
    '{name}',
    'K7770031',
    '12A',
    'AB-1234',
    'user_name',
    '+34 600 123 456',
    '2027-01-10',
    '👍🏽',
    '👩‍👩‍👧',
    '🇪🇸',
    '1️⃣',
  ])('protects %s without the punctuation around it', span => {
    expect(divideLine(`Use (${span}), or ${span}.`).spans).toEqual([
      span,
      span,
    ]);
  });

  it.each([
    'the 4th of May at 3pm',
    'a 4-month-old child',
    '447,75 € for 10km',
    'Acme® e.g. in the U.S.',
    'It ended.Then we left',
  ])('leaves "%s" to the engine', line => {
    expect(divideLine(line).spans).toEqual([]);
  });

  it('finds a code and the end of a link in text without spaces', () => {
    expect(
      divideLine('代码是K777，请看https://example.org。谢谢').spans,
    ).toEqual(['K777', 'https://example.org']);
  });

  it('protects cardinal numbers on request', () => {
    const { spans } = divideLine('the 18th pill costs 4,50', {
      protectNumbers: true,
    });

    expect(spans).toEqual(['4,50']);
  });
});

describe('insertPlaceholders', () => {
  it('makes each placeholder a word of its own', () => {
    expect(insertPlaceholders(divideLine('hi😀there, K77.'))).toBe(
      'hi ZX1 there, ZX2.',
    );
  });
});

describe('restoreSpans', () => {
  const line = divideLine('from A1 to B2');

  it('follows placeholders that were reordered or respelled', () => {
    expect(restoreSpans('nach zx2 von ZX 1', line)).toBe('nach B2 von A1');
  });

  it.each([
    ['lost', 'von ZX1'],
    ['repeated', 'von ZX1 nach ZX1'],
    ['invented', 'von ZX1 nach ZX2 ZX3'],
    ['transliterated', 'от ЗХ1 до ЗХ2'],
  ])('rejects a placeholder that was %s', (_name, translation) => {
    expect(restoreSpans(translation, line)).toBeUndefined();
  });
});
