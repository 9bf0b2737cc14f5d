/** The engines, data and typefaces that Tolka and its server are built on. */
export const LICENCES = [
  { name: 'Apertium', licence: 'GPL-2.0-or-later, GPL-3.0-or-later' },
  { name: 'Bergamot, Firefox Translations (Mozilla)', licence: 'MPL-2.0' },
  { name: 'Efficient Language Detector', licence: 'Apache-2.0' },
  { name: 'fastText lid.176 (Meta)', licence: 'MIT, CC BY-SA 3.0' },
  { name: 'PaddleOCR', licence: 'Apache-2.0' },
  { name: 'Tesseract', licence: 'Apache-2.0' },
  { name: 'Poppler', licence: 'GPL-2.0-or-later' },
  { name: 'CMU PocketSphinx', licence: 'BSD-2-Clause' },
  { name: 'Whisper (OpenAI)', licence: 'MIT' },
  { name: 'eSpeak NG', licence: 'GPL-3.0-or-later' },
  { name: 'WordNet 3.1 (Princeton University)', licence: 'WordNet License' },
  { name: 'CMU Pronouncing Dictionary', licence: 'BSD-2-Clause' },
  { name: 'Unicode CLDR', licence: 'Unicode-3.0' },
  { name: 'Plus Jakarta Sans', licence: 'OFL-1.1' },
  { name: 'Atkinson Hyperlegible Next', licence: 'OFL-1.1' },
  { name: 'Phosphor Icons', licence: 'MIT' },
];
