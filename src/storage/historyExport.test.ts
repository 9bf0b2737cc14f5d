import fc from 'fast-check';
import { parse } from 'papaparse';
import { createMemoryStorage } from '@/testing/createMemoryStorage';
import { createEntry } from '@/testing/historyFixtures';
import { formatBackup, formatHistoryCsv, parseBackup } from './historyExport';
import { HistoryRepository } from './HistoryRepository';

const SEEDED_RUNS = { seed: 1, numRuns: 100 };
const text = fc.string({ unit: 'binary' });
const createdAt = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

const turn = fc.record({
  id: fc.uuid(),
  sessionId: fc.uuid(),
  order: fc.nat(),
  side: fc.constantFrom('A', 'B'),
  sourceLang: fc.constant('en'),
  targetLang: fc.constant('fr'),
  sourceText: text,
  resultText: text,
});
const conversation = fc.record({
  id: fc.uuid(),
  langA: fc.constant('en'),
  langB: fc.constant('fr'),
  createdAt,
  savedAsTranslationId: fc.uuid(),
  turns: fc.array(turn),
});
const entries = fc.uniqueArray(
  fc
    .record({
      id: fc.uuid(),
      sourceText: text,
      resultText: text,
      fileName: fc.option(text),
      conversation: fc.option(conversation),
      starred: fc.boolean(),
      createdAt,
    })
    .map(createEntry),
  { selector: entry => entry.id },
);

const encodeText = (value: string) => new TextEncoder().encode(value);
const readCsvRows = (...csvEntries) => parse(formatHistoryCsv(csvEntries)).data;

describe('a backup', () => {
  it('imports as the same entries that were exported', async () => {
    await fc.assert(
      fc.asyncProperty(entries, async exported => {
        const history = new HistoryRepository(createMemoryStorage());
        await history.merge(
          parseBackup(encodeText(formatBackup(exported))).entries,
        );
        await history.load();
        expect(new Set(history.store.getState().entries)).toEqual(
          new Set(exported),
        );
      }),
      SEEDED_RUNS,
    );
  });

  it('is invalid when it is cut short anywhere', () => {
    fc.assert(
      fc.property(entries, fc.nat(), (exported, offset) => {
        const bytes = encodeText(formatBackup(exported));
        expect(parseBackup(bytes.slice(0, offset % bytes.length))).toEqual({
          type: 'invalid',
        });
      }),
      SEEDED_RUNS,
    );
  });

  it('is invalid as a whole when one entry is', () => {
    const backup = formatBackup([
      createEntry(),
      createEntry({ createdAt: 'today' }),
    ]);
    expect(parseBackup(encodeText(backup))).toEqual({ type: 'invalid' });
  });

  it('is read after an editor added a byte order mark and a line break', () => {
    const entry = createEntry();
    expect(
      parseBackup(encodeText(`\ufeff${formatBackup([entry])}\r\n`)),
    ).toEqual({
      type: 'valid',
      entries: [entry],
    });
  });
});

describe('the CSV', () => {
  it.each(['=1+1', '+46 70', '-5', '@cell', '=1+1\nsecond line'])(
    'makes a spreadsheet show %j as text',
    sourceText => {
      expect(readCsvRows(createEntry({ sourceText }))[0][0]).toBe(
        `'${sourceText}`,
      );
    },
  );

  it('keeps commas, quotes and line breaks inside one field', () => {
    const entry = createEntry({ sourceText: 'Say "hi",\nplease' });
    expect(readCsvRows(entry)).toEqual([
      [entry.sourceText, 'Buenos días', 'en', 'es', entry.createdAt],
    ]);
  });

  it('starts with the byte order mark that Excel needs', () => {
    expect(formatHistoryCsv([createEntry()])).toMatch(/^\ufeff"/);
  });
});
