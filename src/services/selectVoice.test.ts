import { selectVoice } from './selectVoice';

function selectIdentifier(language, voiceLanguagesByIdentifier) {
  const voices = Object.entries(voiceLanguagesByIdentifier).map(
    ([identifier, tag]) => ({
      identifier,
      language: tag,
    }),
  );
  return selectVoice(voices, language)?.identifier;
}

describe('selectVoice', () => {
  it("never takes another language's voice", () => {
    expect(selectIdentifier('zh-Hant', { mainland: 'zh-CN' })).toBeUndefined();
  });

  it("matches Android's legacy code for Hebrew", () => {
    expect(selectIdentifier('he', { hebrew: 'iw-IL' })).toBe('hebrew');
  });

  it('prefers the primary region', () => {
    expect(selectIdentifier('fr', { canada: 'fr-CA', france: 'fr-FR' })).toBe(
      'france',
    );
  });

  it('prefers a voice that works offline', () => {
    expect(
      selectIdentifier('de', { 'de-network': 'de-DE', 'de-local': 'de-AT' }),
    ).toBe('de-local');
  });
});
