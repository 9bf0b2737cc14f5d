import { describe, expect, it } from 'vitest';
import { PhraseTable } from './PhraseTable';

const table = new PhraseTable(
  new Map(
    Object.entries({
      ca: { hello: 'Hola.' },
      en: {
        hello: 'Hello.',
        sorry: 'I’m sorry.',
        halal: 'Is this halal?',
        help: 'Help!',
      },
      es: {
        hello: 'Hola.',
        sorry: 'Lo siento.',
        halal: '¿Es halal?',
        help: '¡Ayuda!',
      },
      ar: { halal: 'هل هذا حلال؟' },
      el: { halal: 'Είναι χαλάλ;' },
      hi: { hello: 'नमस्ते।' },
      ja: { hello: 'こんにちは。', halal: 'ハラールですか？' },
      th: { halal: 'ฮาลาลไหม' },
      tr: { help: 'İmdat!' },
      ur: { hello: 'سلام۔' },
    }),
  ),
);

describe('PhraseTable.translate', () => {
  it('translates between two languages other than English', () => {
    expect(table.translate('¿Es halal?', 'es', 'ja')).toBe('ハラールですか？');
  });

  it.each([
    ['en', 'HELLO!', 'Hello.'],
    ['en', "i'm  sorry.", 'I’m sorry.'],
    ['en', 'is this halal', 'Is this halal?'],
    ['es', 'ayuda.', 'Help!'],
    ['es', 'Es halal ?', 'Is this halal?'],
    ['es', '¿Es halal', 'Is this halal?'],
    ['ar', 'هل هذا حلال?', 'Is this halal?'],
    ['el', 'ΕΊΝΑΙ ΧΑΛΆΛ\u037E', 'Is this halal?'],
    ['hi', 'नमस्ते.', 'Hello.'],
    ['ja', 'こんにちは！', 'Hello.'],
    ['th', 'ฮาลาลไหม', 'Is this halal?'],
    ['th', 'ฮาลาลไหม?', 'Is this halal?'],
    ['tr', 'imdat', 'Help!'],
    ['ur', 'سلام!', 'Hello.'],
  ])('matches the %s spelling "%s"', (source, line, expectedText) => {
    expect(table.translate(line, source, 'en')).toBe(expectedText);
  });

  it('does not answer a question with a statement', () => {
    expect(table.translate('I’m sorry?', 'en', 'es')).toBeUndefined();
  });

  it('does not answer a statement with a question', () => {
    expect(table.translate('Es halal.', 'es', 'en')).toBeUndefined();
  });

  it('does not match part of a line', () => {
    expect(table.translate('Hello, Ana.', 'en', 'es')).toBeUndefined();
  });

  it('does not match the phrase of another language', () => {
    expect(table.translate('Hola.', 'en', 'ja')).toBeUndefined();
  });

  it('adds no full stop to a line that was typed without one', () => {
    expect(table.translate('Hello', 'en', 'ja')).toBe('こんにちは');
  });
});

describe('PhraseTable.findLanguage', () => {
  it('gives a shared phrase to the more widely spoken language', () => {
    expect(table.findLanguage(['Hola'])).toBe('es');
  });

  it('finds no language unless it has every line', () => {
    expect(table.findLanguage(['Hola', 'Help!'])).toBeUndefined();
  });
});
