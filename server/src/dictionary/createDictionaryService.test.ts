import { dictionaryEntrySchema } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import { createDictionaryService } from './createDictionaryService';
import { loadSupplement } from './supplement';

const dictionary = await createDictionaryService();
const { lookUpWord } = dictionary;
const signal = new AbortController().signal;

async function listPartsOfSpeech(word: string) {
  const { meanings } = await lookUpWord(word);
  return meanings.map(meaning => meaning.partOfSpeech);
}

async function findMeaning(word: string, partOfSpeech: string) {
  const { meanings } = await lookUpWord(word);
  return meanings.find(meaning => meaning.partOfSpeech === partOfSpeech);
}

async function listDefinitions(word: string) {
  const { meanings } = await lookUpWord(word);
  return meanings.flatMap(({ definitions }) =>
    definitions.map(({ definition }) => definition),
  );
}

describe('an entry', () => {
  it('has the headword, IPA between slashes and definitions as sentences', async () => {
    expect(await lookUpWord('serendipity')).toEqual({
      word: 'serendipity',
      phonetic: '/ˌsɛrənˈdɪpɪti/',
      meanings: [
        {
          partOfSpeech: 'noun',
          definitions: [
            {
              definition:
                'Good luck in making unexpected and fortunate discoveries.',
              example: null,
            },
          ],
          synonyms: [],
        },
      ],
    });
  });

  it('orders the parts of speech by frequency', async () => {
    expect(await listPartsOfSpeech('run')).toEqual(['verb', 'noun']);
    expect(await listPartsOfSpeech('book')).toEqual(['noun', 'verb']);
  });

  it('starts a meaning with its most frequent sense', async () => {
    expect((await listDefinitions('car'))[0]).toMatch(/^A motor vehicle/);
  });

  it.each([
    ['centre', 'center'],
    ['colour', 'color'],
    ['favourite', 'favorite'],
    ['programme', 'program'],
  ])('starts "%s" with the same sense as "%s"', async (british, american) => {
    const [expectedDefinition] = await listDefinitions(american);
    expect((await listDefinitions(british))[0]).toBe(expectedDefinition);
  });

  it('chooses the example that uses the word', async () => {
    const meaning = await findMeaning('travel', 'verb');
    expect(meaning?.definitions[0]?.example).toBe(
      'We travelled from Rome to Naples by bus',
    );
  });

  it('has no example where all use other words', async () => {
    const meaning = await findMeaning('automobile', 'noun');
    expect(meaning?.definitions[0]?.example).toBeNull();
  });

  it('writes a name with its capital', async () => {
    expect((await lookUpWord('paris')).word).toBe('Paris');
  });

  it('labels a sense that is written differently', async () => {
    expect(await listDefinitions('turkey')).toContainEqual(
      expect.stringMatching(/^\(Turkey\) A Eurasian republic/),
    );
  });
});

describe('phonetics', () => {
  it.each([
    ['read', '/rid/'],
    ['wind', '/wɪnd/'],
    ['wind up', '/waɪnd ʌp/'],
    ['emoji', '/ɪˈmoʊdʒi/'],
    ['ice cream', '/aɪs krim/'],
  ])('of "%s" are %s', async (word, expectedPhonetic) => {
    expect((await lookUpWord(word)).phonetic).toBe(expectedPhonetic);
  });

  it.each(['zymurgy', 'lead pencil'])('of "%s" are not guessed', async word => {
    expect((await lookUpWord(word)).phonetic).toBeNull();
  });
});

describe('synonyms', () => {
  it('include similar adjectives, but not the word or its comparative', async () => {
    const synonyms = (await findMeaning('big', 'adjective'))?.synonyms;
    expect(synonyms).toEqual(expect.arrayContaining(['large', 'huge']));
    expect(synonyms).not.toContain('big');
    expect(synonyms).not.toContain('bigger');
  });

  it('leave out those of rare senses', async () => {
    expect((await findMeaning('house', 'noun'))?.synonyms).not.toContain(
      'firm',
    );
  });

  it('are at most eight', async () => {
    expect((await findMeaning('chase', 'verb'))?.synonyms).toHaveLength(8);
  });

  it('can all be looked up, for each word of the supplement', async () => {
    const words = [...(await loadSupplement()).keys()];
    const entries = await Promise.all(words.map(lookUpWord));
    const synonyms = entries.flatMap(({ meanings }) =>
      meanings.flatMap(meaning => meaning.synonyms),
    );
    const results = await Promise.allSettled(synonyms.map(lookUpWord));
    expect(
      synonyms.filter((_, index) => results[index]?.status === 'rejected'),
    ).toEqual([]);
  });
});

describe('an inflected form', () => {
  it.each([
    ['went', 'go'],
    ['mice', 'mouse'],
    ['happier', 'happy'],
    ['hoping', 'hope'],
    ['hopped', 'hop'],
    ['was', 'be'],
    ['does', 'do'],
    ['gave up', 'give up'],
    ['ice creams', 'ice cream'],
    ['mothers-in-law', 'mother-in-law'],
    ['looking forward to', 'look forward to'],
    ['selfies', 'selfie'],
    ['vlogged', 'vlog'],
  ])('"%s" gives the entry of "%s"', async (word, expectedHeadword) => {
    expect((await lookUpWord(word)).word).toBe(expectedHeadword);
  });

  it('puts its own part of speech first', async () => {
    expect(await listPartsOfSpeech('phoned')).toEqual(['verb', 'noun']);
  });

  it.each([
    ['saw', 'see', /^Hand tool/],
    ['left', 'leave', /side of the body/],
  ])(
    '"%s" has its own senses and those of "%s"',
    async (word, lemma, ownDefinition) => {
      const definitions = await listDefinitions(word);
      expect(definitions).toContainEqual(expect.stringMatching(ownDefinition));
      expect(definitions).toContainEqual(
        expect.stringContaining(`(form of “${lemma}”)`),
      );
    },
  );

  it('links to each word that it is a form of', async () => {
    const { meanings } = await lookUpWord('leaves');
    expect(meanings.flatMap(meaning => meaning.synonyms)).toEqual([
      'leave',
      'leaf',
    ]);
  });

  it('lists a part of speech once', async () => {
    expect(await listPartsOfSpeech('saw')).toEqual(['verb', 'noun']);
  });

  it.each(['number', 'boss', 'as', 'bed'])(
    'is not seen in "%s"',
    async word => {
      expect((await listDefinitions(word)).join()).not.toContain('(form of');
    },
  );
});

describe('a query', () => {
  it.each([
    ['SERENDIPITY', 'serendipity'],
    ['Café', 'cafe'],
    ['“hello!”', 'hello'],
    ['no.', 'no'],
    ['e.g.', 'e.g.'],
    ['ice   cream', 'ice cream'],
    ['ice-cream', 'ice cream'],
    ['mother in law', 'mother-in-law'],
    ["dog's", 'dog'],
    ['don’t', "don't"],
    ['dont', "don't"],
    ['to go', 'go'],
    ['constructor', 'constructor'],
  ])('"%s" finds "%s"', async (query, expectedHeadword) => {
    expect((await lookUpWord(query)).word).toBe(expectedHeadword);
  });

  it.each([
    'xqzv',
    '__proto__',
    'hasOwnProperty',
    'c++',
    '?!',
    'dog%1',
    '東京',
  ])('"%s" is not found', async query => {
    await expect(lookUpWord(query)).rejects.toMatchObject({
      code: 'word_not_found',
    });
  });
});

describe('the supplement', () => {
  it.each([
    ['he', 'pronoun'],
    ['or', 'conjunction'],
    ['who', 'pronoun'],
    ['in', 'preposition'],
    ['the', 'determiner'],
    ['can', 'verb'],
    ['smartphone', 'noun'],
  ])('makes "%s" a %s first', async (word, expectedPartOfSpeech) => {
    expect((await listPartsOfSpeech(word))[0]).toBe(expectedPartOfSpeech);
  });

  it("keeps WordNet's senses after its own", async () => {
    expect(await listPartsOfSpeech('he')).toEqual(['pronoun', 'noun']);
  });

  it('gives each of its words a valid entry with phonetics', async () => {
    const schema = dictionaryEntrySchema.omit({ audioUrl: true });
    for (const word of (await loadSupplement()).keys()) {
      expect(schema.parse(await lookUpWord(word)).phonetic, word).toMatch(
        /^\/.+\/$/,
      );
    }
  });
});

describe('audio', () => {
  it('is a WAV file whose header holds its sizes', async () => {
    const wav = await dictionary.synthesizeWord('serendipity', signal);
    expect(wav.toString('ascii', 0, 4)).toBe('RIFF');
    expect(wav.readUInt32LE(4)).toBe(wav.length - 8);
    expect(wav.toString('ascii', 36, 40)).toBe('data');
    expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
  });

  it('speaks the headword, not the query', async () => {
    expect(await dictionary.synthesizeWord('--help', signal)).toEqual(
      await dictionary.synthesizeWord('help', signal),
    );
  });

  it('is refused for text that is not in the dictionary', async () => {
    await expect(
      dictionary.synthesizeWord('xqzv', signal),
    ).rejects.toMatchObject({ code: 'word_not_found' });
  });
});
