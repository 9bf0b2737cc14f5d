import { createMemoryStorage } from '@/testing/createMemoryStorage';
import { createEntry, createTranslation } from '@/testing/historyFixtures';
import { HistoryRepository } from './HistoryRepository';

async function openHistory(storage = createMemoryStorage()) {
  const history = new HistoryRepository(storage);
  await history.load();
  return {
    history,
    storage,
    getEntries: () => history.store.getState().entries,
  };
}

beforeEach(() => jest.useFakeTimers());

describe('a repeated translation', () => {
  it.each([
    [60_000, 1],
    [60_001, 2],
  ])('after %i ms leaves %i entries', async (delayMs, expectedCount) => {
    const { history, getEntries } = await openHistory();
    await history.record(createTranslation());
    jest.advanceTimersByTime(delayMs);
    await history.record(createTranslation());
    expect(getEntries()).toHaveLength(expectedCount);
  });

  it('is a new entry in another target language', async () => {
    const { history, getEntries } = await openHistory();
    await history.record(createTranslation());
    await history.record(createTranslation({ targetLang: 'fr' }));
    expect(getEntries()).toHaveLength(2);
  });

  it('is one entry when both saves run at once', async () => {
    const { history, getEntries } = await openHistory();
    await Promise.all([
      history.record(createTranslation()),
      history.record(createTranslation()),
    ]);
    expect(getEntries()).toHaveLength(1);
  });
});

describe('stored history', () => {
  it('loads 200 documents of 20,000 characters a side with their stars', async () => {
    const { history, storage, getEntries } = await openHistory();
    await history.merge(
      Array.from({ length: 200 }, (_, index) =>
        createEntry({
          sourceText: 'ä'.repeat(20_000),
          resultText: '文'.repeat(20_000),
          starred: index % 3 === 0,
        }),
      ),
    );
    expect((await openHistory(storage)).getEntries()).toEqual(getEntries());
  });

  it('loads the rest beside a corrupt value', async () => {
    const { history, storage } = await openHistory();
    const entry = await history.record(createTranslation());
    storage.values.set('history:corrupt', '{"id":');
    expect((await openHistory(storage)).getEntries()).toEqual([entry]);
  });

  it('never overwrites or removes a corrupt value', async () => {
    const storage = createMemoryStorage();
    storage.values.set('history:corrupt', '{"id":');
    const { history } = await openHistory(storage);
    await history.record(createTranslation());
    await history.remove(() => true);
    expect([...storage.values]).toEqual([['history:corrupt', '{"id":']]);
  });

  it('shows no entry whose write failed', async () => {
    const { history, storage, getEntries } = await openHistory();
    storage.isFull = true;
    await expect(history.record(createTranslation())).rejects.toThrow('full');
    expect(getEntries()).toEqual([]);
  });

  it('accepts a write after a failed one', async () => {
    const { history, storage, getEntries } = await openHistory();
    storage.isFull = true;
    await history.record(createTranslation()).catch(() => {});
    storage.isFull = false;
    await history.record(createTranslation());
    expect(getEntries()).toHaveLength(1);
  });
});
