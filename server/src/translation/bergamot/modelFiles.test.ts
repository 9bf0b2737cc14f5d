import { describe, expect, it, onTestFinished } from 'vitest';
import { findInstalledModels, parseDirection } from './modelFiles';
import { createModelsDirectory } from './testing/testModels';

async function findModelsWithFiles(direction: string, fileNames: string[]) {
  const models = await createModelsDirectory();
  onTestFinished(models.remove);
  const files = fileNames.map(fileName => [fileName, Buffer.alloc(0)]);
  await models.addModel(direction, Object.fromEntries(files));
  return findInstalledModels(models.path);
}

describe('parseDirection', () => {
  it.each([
    ['en-de', { source: 'en', target: 'de' }],
    ['zh-Hans-en', { source: 'zh-Hans', target: 'en' }],
    ['en-zh_hant', { source: 'en', target: 'zh-Hant' }],
    ['de-fr', undefined],
    ['en-xx', undefined],
    ['.staging-en', undefined],
  ])('parses %s as %j', (direction, expectedPair) => {
    expect(parseDirection(direction)).toEqual(expectedPair);
  });
});

describe('findInstalledModels', () => {
  it("recognizes Mozilla's file names", async () => {
    const models = await findModelsWithFiles('en-ja', [
      'trgvocab.enja.spm',
      'srcvocab.enja.spm',
      'model.enja.intgemm.alphas.bin',
      'lex.50.50.enja.s2t.bin',
    ]);
    expect(models.get('en-ja')).toMatchObject({
      modelPath: expect.stringContaining('model.enja'),
      shortlistPath: expect.stringContaining('lex.50.50'),
      vocabularyPaths: [
        expect.stringContaining('srcvocab'),
        expect.stringContaining('trgvocab'),
      ],
    });
  });

  it.each([
    [['vocab.spm']],
    [['model.bin', 'srcvocab.spm']],
    [['model.bin.gz', 'vocab.spm.gz']],
  ])('ignores a directory with only %j', async fileNames => {
    expect((await findModelsWithFiles('en-de', fileNames)).size).toBe(0);
  });

  it('finds nothing in a directory that does not exist', async () => {
    expect((await findInstalledModels('/nonexistent')).size).toBe(0);
  });
});
