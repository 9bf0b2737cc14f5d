import { describe, expect, it } from 'vitest';
import { APERTIUM_LANGUAGES } from '../apertium/modes';
import { loadDetector } from './loadDetector';

const detectLanguage = await loadDetector();

function detectWithApertium(text: string): string | undefined {
  return detectLanguage({ text, preferredLanguages: APERTIUM_LANGUAGES });
}

describe('the detector', () => {
  it.each([
    ['en', 'nice jacket'],
    ['en', 'umbrella'],
    ['es', 'Mi hermano llega mañana'],
    ['fr', 'OÙ EST MA VALISE'],
    ['pt', 'Não encontro a minha mala'],
    ['it', 'Il mio computer è lento'],
    ['ca', 'No trobo la meva maleta'],
    ['gl', 'Teño unha reserva'],
    ['eo', 'Mi ne trovas mian valizon'],
  ])('detects the preferred language %s in "%s"', (language, text) => {
    expect(detectWithApertium(text)).toBe(language);
  });

  it.each([
    ['de', 'Der Zug fährt heute nicht'],
    ['nb', 'Jeg finner ikke kofferten min noe sted'],
    ['ar', 'USB غير متوفر هنا.'],
    ['ja', '電車は今日走りません'],
    ['zh-Hans', '这辆车今天不开'],
    ['zh-Hant', '這輛車今天不開'],
  ])('does not force %s into a preferred language', (language, text) => {
    expect(detectWithApertium(text)).toBe(language);
  });

  it('does not choose a preferred language whose script is absent', () => {
    const language = detectLanguage({
      text: 'ok',
      preferredLanguages: ['ru', 'zh-Hans'],
    });

    expect(language).toBe('en');
  });

  it('finds no language for a script outside the catalogue', () => {
    expect(detectWithApertium('ᏣᎳᎩ')).toBeUndefined();
  });
});
