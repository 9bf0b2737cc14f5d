import { openRepositories } from '@/storage/openRepositories';
import { createMemoryStorage } from '@/testing/createMemoryStorage';
import { createFakeTranslationApi } from '../../dev/createFakeTranslationApi';
import { downloadPhrases } from './downloadPhrases';

async function createDownload() {
  const api = createFakeTranslationApi();
  const { phraseBatches } = await openRepositories(createMemoryStorage(), []);
  return {
    phraseBatches,
    translate: jest.spyOn(api, 'translate'),
    download: () =>
      downloadPhrases(api, phraseBatches, 'de', new AbortController().signal),
  };
}

describe('downloadPhrases', () => {
  it('takes seven requests for the whole phrasebook', async () => {
    const { download, translate } = await createDownload();
    await download();
    expect(translate).toHaveBeenCalledTimes(7);
  });

  it('fetches emergencies first', async () => {
    const { download, translate } = await createDownload();
    await download();
    expect(translate.mock.calls[0][0].text).toMatch(/^Help!/);
  });

  it('requests nothing that is already saved', async () => {
    const { download, translate } = await createDownload();
    await download();
    translate.mockClear();
    await download();
    expect(translate).not.toHaveBeenCalled();
  });

  it('stores no batch whose lines do not match its phrases', async () => {
    const { download, translate, phraseBatches } = await createDownload();
    translate.mockResolvedValue({
      result: 'Hilfe!',
      detectedLang: null,
      engine: 'llm',
    });
    await expect(download()).rejects.toThrow('invalidResponse');
    expect(phraseBatches.store.getState().size).toBe(0);
  });
});
