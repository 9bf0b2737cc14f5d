import { createMemoryStorage } from '@/testing/createMemoryStorage';
import { openRepositories } from './openRepositories';

// What phones hold under schema version 1. Every later release has to open it.
const ENTRY = {
  id: '0b6f1c1e-5f0e-4a52-9d0c-3a1f6f7b2c11',
  mode: 'voice',
  sourceLang: 'en',
  detectedLang: null,
  targetLang: 'fr',
  sourceText: 'Hello',
  resultText: 'Bonjour',
  engine: null,
  fileName: null,
  starred: true,
  createdAt: '2027-01-10T08:00:00.000Z',
  conversation: {
    id: 'session',
    langA: 'en',
    langB: 'fr',
    createdAt: '2027-01-10T07:59:00.000Z',
    savedAsTranslationId: '0b6f1c1e-5f0e-4a52-9d0c-3a1f6f7b2c11',
    turns: [
      {
        id: 'turn',
        sessionId: 'session',
        order: 0,
        side: 'A',
        sourceLang: 'en',
        targetLang: 'fr',
        sourceText: 'Hello',
        resultText: 'Bonjour',
      },
    ],
  },
};
const LOOKUP = {
  word: 'went',
  fetchedAt: '2027-01-10T08:00:00.000Z',
  payload: { word: 'go', phonetic: '/ɡoʊ/', audioUrl: null, meanings: [] },
};
const PHRASE_BATCH = {
  fetchedAt: '2027-01-10T08:00:00.000Z',
  engine: 'phrase-table',
  textByPhraseId: { help: 'Hilfe!' },
};
const SETTINGS = {
  uiLang: 'sv',
  defaultTarget: 'de',
  sourceLang: 'sv',
  targetLang: 'fr',
  spokenLang: 'en',
  recentLangs: ['fr', 'de'],
  autoSpeak: false,
  speechRate: 0.8,
  historyEnabled: false,
  appearance: 'dark',
};

function openVersion1() {
  const storage = createMemoryStorage();
  const values = [
    ['schema:version', 1],
    [`history:${ENTRY.id}`, ENTRY],
    ['lookup:went', LOOKUP],
    ['phrases:de/emergencies', PHRASE_BATCH],
    ...Object.entries(SETTINGS).map(([name, value]) => [
      `settings:${name}`,
      value,
    ]),
  ];
  for (const [key, value] of values)
    storage.values.set(key, JSON.stringify(value));
  return openRepositories(storage, ['en-US']);
}

describe('storage of schema version 1', () => {
  it('opens with its history', async () => {
    const { history } = await openVersion1();
    await history.load();
    expect(history.store.getState().entries).toEqual([ENTRY]);
  });

  it('opens with its settings', async () => {
    expect((await openVersion1()).settings.store.getState()).toEqual(SETTINGS);
  });

  it('opens with its lookups', async () => {
    expect((await openVersion1()).lookups.get('went')).toEqual(LOOKUP);
  });

  it('opens with its phrases', async () => {
    expect((await openVersion1()).phraseBatches.get('de/emergencies')).toEqual(
      PHRASE_BATCH,
    );
  });
});

it('stamps new storage with the schema version', async () => {
  const storage = createMemoryStorage();
  await openRepositories(storage, []);
  expect([...storage.values]).toEqual([['schema:version', '1']]);
});
