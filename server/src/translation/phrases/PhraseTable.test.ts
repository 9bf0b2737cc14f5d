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
        toilet: 'Where is the toilet?',
        noIce: 'No ice, please.',
        yes: 'Yes.',
      },
      es: {
        hello: 'Hola.',
        sorry: 'Lo siento.',
        halal: '¿Es halal?',
        help: '¡Ayuda!',
        toilet: '¿Dónde está el baño?',
        noIce: 'Sin hielo, por favor.',
      },
      ar: { halal: 'هل هذا حلال؟' },
      el: { halal: 'Είναι χαλάλ;' },
      hi: { hello: 'नमस्ते।' },
      ja: { hello: 'こんにちは。', halal: 'ハラールですか？' },
      th: { halal: 'ฮาลาลไหม' },
      tr: { help: 'İmdat!' },
      vi: { yes: 'Vâng.' },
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
    ['en', 'I am sorry.', 'I’m sorry.'],
    ['en', "Where's the toilet?", 'Where is the toilet?'],
    ['es', 'sin hielo por favor.', 'No ice, please.'],
    ['es', 'Dónde está el baño', 'Where is the toilet?'],
    ['es', 'donde esta el baño?', 'Where is the toilet?'],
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

  it('does not match a line whose comma is elsewhere', () => {
    expect(table.translate('No, ice please.', 'en', 'es')).toBeUndefined();
  });

  it('does not match a single word with another accent', () => {
    expect(table.translate('Vàng.', 'vi', 'en')).toBeUndefined();
  });

  it('does not match part of a sentence', () => {
    expect(table.translate('Hello, Ana.', 'en', 'es')).toBeUndefined();
  });

  it('does not match the phrase of another language', () => {
    expect(table.translate('Hola.', 'en', 'ja')).toBeUndefined();
  });

  it('adds no full stop to a line that was typed without one', () => {
    expect(table.translate('Hello', 'en', 'ja')).toBe('こんにちは');
  });
});

describe('PhraseTable.splitAtPhrases', () => {
  it('separates two phrases that a comma joins', () => {
    expect(table.splitAtPhrases('Hello, is this halal?', 'en')).toEqual([
      'Hello.',
      'is this halal?',
    ]);
  });

  it.each(['Hello, Ana.', 'Hola. It is a greeting.'])(
    'keeps the English line "%s" whole',
    line => {
      expect(table.splitAtPhrases(line, 'en')).toEqual([line]);
    },
  );
});

describe('PhraseTable.findLanguage', () => {
  it('gives a shared phrase to the more widely spoken language', () => {
    expect(table.findLanguage(['Hola'])).toBe('es');
  });

  it('finds the language of several phrases on one line', () => {
    expect(table.findLanguage(['こんにちは。ハラールですか？'])).toBe('ja');
  });

  it('finds no language unless it has every line', () => {
    expect(table.findLanguage(['Hola', 'Help!'])).toBeUndefined();
  });
});
