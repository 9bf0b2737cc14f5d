import { describe, expect, it } from 'vitest';
import { formatDirection } from '../modelFiles';
import { createIndexEntry } from '../testing/startModelRegistry';
import { selectReleasedModels } from './modelIndex';

const selectModels = (models: Record<string, object[]>) =>
  selectReleasedModels({ baseUrl: 'http://127.0.0.1/bucket', models });

describe('selectReleasedModels', () => {
  it('prefers the desktop release', () => {
    const [model] = selectModels({
      'en-de': [
        createIndexEntry('android', 'Release Android'),
        createIndexEntry('desktop', 'Release Desktop'),
      ],
    });
    expect(model.weights.url).toBe(
      'http://127.0.0.1/bucket/desktop/model.intgemm.alphas.bin.gz',
    );
  });

  it.each(['Nightly', null])('ignores a model with status %s', status => {
    expect(selectModels({ 'en-de': [createIndexEntry('de', status)] })).toEqual(
      [],
    );
  });

  it.each([
    ['zh-en', ['zh-Hans-en']],
    ['en-zh_hant', ['en-zh-Hant']],
    ['no-en', ['nb-en']],
    ['tl-en', ['fil-en']],
    ['en-nn', []],
    ['hbs-en', []],
  ])("maps Mozilla's %s to %j", (indexDirection, expectedDirections) => {
    const models = selectModels({
      [indexDirection]: [createIndexEntry('any')],
    });
    expect(models.map(model => formatDirection(model.pair))).toEqual(
      expectedDirections,
    );
  });

  it("prefers the catalogue's own code to an alias", () => {
    const models = selectModels({
      'nb-en': [createIndexEntry('nb')],
      'no-en': [createIndexEntry('no')],
    });
    expect(models.map(model => model.weights.url)).toEqual([
      expect.stringContaining('/nb/'),
    ]);
  });

  it('lists separate vocabularies under fixed local names', () => {
    const entry = createIndexEntry('ja');
    const files = {
      model: entry.files.model,
      srcVocab: { path: 'ja/srcvocab.enja.spm.gz' },
      trgVocab: { path: 'ja/trgvocab.enja.spm.gz' },
    };
    const [model] = selectModels({ 'en-ja': [{ ...entry, files }] });
    expect(model.dataFiles.map(file => file.fileName)).toEqual([
      'srcvocab.spm',
      'trgvocab.spm',
    ]);
  });
});
