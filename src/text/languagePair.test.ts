import { changeSource, changeTarget, swapLanguages } from './languagePair';

describe('a language pair never has two equal sides', () => {
  it('swaps when the target is chosen as the source', () => {
    expect(changeSource({ source: 'de', target: 'fr' }, 'fr')).toEqual({
      source: 'fr',
      target: 'de',
    });
  });

  it('takes another target when the target replaces Detect', () => {
    expect(changeSource({ source: 'auto', target: 'fr' }, 'fr')).toEqual({
      source: 'fr',
      target: 'en',
    });
  });

  it('swaps when the source is chosen as the target', () => {
    expect(changeTarget({ source: 'de', target: 'fr' }, 'de')).toEqual({
      source: 'fr',
      target: 'de',
    });
  });

  it('cannot be swapped when the detected language is the target', () => {
    expect(swapLanguages({ source: 'auto', target: 'fr' }, 'fr')).toBeNull();
  });
});
