import { languagesResponseSchema } from '@tolka/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { listDescendants } from '../testing/processTree';
import { startServerProcess } from '../testing/startServerProcess';
import {
  createModelsDirectory,
  TEST_MODEL_OUTPUT,
} from './bergamot/testing/testModels';
import { startLlmServer } from './llm/testing/startLlmServer';
import { postTranslation } from './testing/postTranslation';

// The whole server, with Bergamot's test model and an LLM that writes capitals.
const llmServer = await startLlmServer();
const models = await createModelsDirectory(['en-de']);
const server = await startServerProcess({
  LLM_BASE_URL: llmServer.baseUrl,
  MODELS_DIRECTORY: models.path,
});

afterAll(async () => {
  await server.stop();
  await Promise.all([llmServer.close(), models.remove()]);
});

describe('the server with neural engines', () => {
  it('offers free text in 120 languages', async () => {
    const response = await fetch(`${server.url}/languages`);
    const languages = languagesResponseSchema.parse(await response.json());

    expect(languages.filter(language => !language.phrasebookOnly)).toHaveLength(
      120,
    );
  });

  it('prefers Bergamot to the LLM', async () => {
    expect(await postTranslation(server, 'The dog', 'en', 'de')).toMatchObject({
      result: TEST_MODEL_OUTPUT,
      engine: 'bergamot',
    });
  });

  it('prefers the LLM to Apertium', async () => {
    expect(await postTranslation(server, 'The dog', 'en', 'es')).toMatchObject({
      result: 'THE DOG',
      engine: 'llm',
    });
  });

  it('does not load Apertium for a pair that another engine has', () => {
    const commands = listDescendants(server.processId).map(
      info => info.command,
    );

    expect(commands.join('\n')).not.toContain('apertium');
  });

  it('keeps lines and links on the LLM', async () => {
    const text = '  see example.org/red\r\n\r\ntea 🎉';

    const { result } = await postTranslation(server, text, 'en', 'zu');

    expect(result).toBe('  SEE example.org/red\r\n\r\nTEA 🎉');
  });

  it('keeps lines and links on a Bergamot model that drops them', async () => {
    const text = 'See example.org/red\n\nTea 🎉';

    const { result } = await postTranslation(server, text, 'en', 'de');

    expect(result).toBe(
      `${TEST_MODEL_OUTPUT} example.org/red\n\n${TEST_MODEL_OUTPUT} 🎉`,
    );
  });
});
