import { describe, expect, it } from 'vitest';
import { applyTypography, normalizeSource } from './typography';

describe('normalizeSource', () => {
  it('composes accents and straightens apostrophes', () => {
    expect(normalizeSource('l’e\u0301te\u0301', 'fr')).toBe("l'été");
  });

  it('capitalizes the English pronoun only', () => {
    expect(normalizeSource('i think i’m late', 'en')).toBe("I think I'm late");
    expect(normalizeSource('i cani', 'it')).toBe('i cani');
  });
});

describe('applyTypography', () => {
  it('restores the initial capital', () => {
    expect(applyTypography('llegamos.', 'We arrived.', 'es')).toBe('Llegamos.');
  });

  it('writes the translation of a sign in capitals', () => {
    expect(
      applyTypography('Closed ON MONDAYS', 'CERRADO LOS LUNES', 'en'),
    ).toBe('CLOSED ON MONDAYS');
  });

  it.each(['I', 'A ZX1'])('does not take "%s" for a sign', original => {
    expect(applyTypography('Yo', original, 'es')).toBe('Yo');
  });

  it('removes the capital that follows an unknown name', () => {
    expect(applyTypography('Ziri Was here.', 'Ziri estaba aquí.', 'en')).toBe(
      'Ziri was here.',
    );
  });

  it('keeps the capital of a surname', () => {
    expect(
      applyTypography('Ziri Amrani left.', 'Ziri Amrani salió.', 'en'),
    ).toBe('Ziri Amrani left.');
  });

  it.each([
    ['Dónde está?', '¿Dónde está?'],
    ['Qué día!', '¡Qué día!'],
    ['Dijo "por qué?"', 'Dijo "¿por qué?"'],
    ['"Jaws" es buena?', '¿"Jaws" es buena?'],
    ['Y tú, ¿vienes?', 'Y tú, ¿vienes?'],
  ])('writes the Spanish %s as %s', (translation, expectedText) => {
    expect(applyTypography(translation, 'text', 'es')).toBe(expectedText);
  });

  it('removes Spanish and French conventions from English', () => {
    expect(applyTypography('¿Where is it ?', 'text', 'en')).toBe(
      'Where is it?',
    );
  });

  it('gives French its guillemets and no-break spaces', () => {
    expect(applyTypography('Il dit "oui" à 10:30?', 'text', 'fr')).toBe(
      'Il dit «\u00A0oui\u00A0» à 10:30\u00A0?',
    );
  });
});
