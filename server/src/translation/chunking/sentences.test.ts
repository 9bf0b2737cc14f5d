import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  joinSentences,
  splitIntoSentences,
  splitLongSentence,
} from './sentences';

describe('splitIntoSentences', () => {
  it.each([
    ['en', ['We arrived.', 'Is it far?', 'No!']],
    ['hi', ['मुझे टिकट चाहिए।', 'धन्यवाद।']],
    ['ur', ['یہ میرا گھر ہے۔', 'کیا آپ آئیں گے؟']],
    ['en', ['Ask Dr. Lee or J. K. Smith.', 'It costs 4.50.']],
    ['de', ['Wir kommen am 3. Oktober.', 'Es regnet.']],
    ['en', ['Go to gate 3.', 'Wait there.']],
    ['es', ['Llegué.', '¿Dónde estás?', 'ven aquí']],
    ['en', ['Open example.org/map?day=2 now.', 'Thanks.']],
    ['en', ['No.', 'Take bus No. 5 Express.']],
    ['en', ['She asked "Why?" and left.', 'We stayed.']],
  ])('finds the %s sentences %j', (language, sentences) => {
    expect(splitIntoSentences(sentences.join(' '), language)).toEqual(
      sentences,
    );
  });

  it.each([
    ['ja', ['駅はどこですか？', '遠いです。']],
    ['zh-Hans', ['他走了。', '“明天见。”']],
  ])('finds the unspaced %s sentences %j', (language, sentences) => {
    expect(splitIntoSentences(sentences.join(''), language)).toEqual(sentences);
  });

  it('keeps a line that ends with an abbreviation', () => {
    expect(splitIntoSentences('Go to Main St.', 'en')).toEqual([
      'Go to Main St.',
    ]);
  });
});

describe('splitLongSentence', () => {
  it('prefers the end of a clause', () => {
    expect(splitLongSentence('soup and rice, a cup of tea', 20)).toEqual([
      'soup and rice,',
      'a cup of tea',
    ]);
  });

  it('cuts Thai between words', () => {
    expect(splitLongSentence('ฉันชอบกินข้าว', 10)).toEqual(['ฉันชอบกิน', 'ข้าว']);
  });

  it('loses no character and cuts none in half', () => {
    const unit = fc.constantFrom('a', 'ก', '語', '𝒜', '🎉', ', ', ' ');
    const removeSpaces = (text: string) => text.replaceAll(' ', '');
    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), text => {
        const fragments = splitLongSentence(text.trim(), 7);
        expect(removeSpaces(fragments.join(''))).toBe(removeSpaces(text));
        for (const fragment of fragments) {
          expect(fragment.length).toBeLessThanOrEqual(7);
          expect(fragment).not.toMatch(/\p{Surrogate}/u);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('joinSentences', () => {
  it.each([
    ['de', ['Ja.', 'Nein.'], 'Ja. Nein.'],
    ['ko', ['네.', '아니요.'], '네. 아니요.'],
    ['ja', ['はい。', 'いいえ。'], 'はい。いいえ。'],
    ['zh-Hant', ['是。', '不是。'], '是。不是。'],
  ])('spaces %s sentences', (language, sentences, expectedText) => {
    expect(joinSentences(sentences, language)).toBe(expectedText);
  });
});
