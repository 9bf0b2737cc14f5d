import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runProgram } from '../../runtime/programs';
import { startModelRegistry } from './testing/startModelRegistry';
import { createModelsDirectory } from './testing/testModels';

const CLI_PATH = fileURLToPath(
  new URL('../../../dist/downloadModels.cli.js', import.meta.url),
);

async function runCli(cliArguments: string[], weights?: Buffer) {
  const registry = await startModelRegistry([]);
  registry.publishModel('en-de', weights);
  const models = await createModelsDirectory();
  onTestFinished(async () => {
    await registry.close();
    await models.remove();
  });
  const { exitCode, stdout, stderr } = await runProgram(
    process.execPath,
    [CLI_PATH, '--index-url', registry.indexUrl, ...cliArguments],
    {
      signal: new AbortController().signal,
      environment: { MODELS_DIRECTORY: models.path },
    },
  );
  return { exitCode, stdout: stdout.toString(), stderr };
}

describe('models:download', () => {
  it.each(['de', '--all'])('installs the models for %s', async argument => {
    expect(await runCli([argument])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('en-de: installed'),
    });
  });

  it('prints its usage without a language', async () => {
    expect(await runCli([])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });

  it("prints none of the WASM's diagnostics for a corrupt model", async () => {
    expect(await runCli(['de'], Buffer.from('not a Marian model'))).toEqual({
      exitCode: 1,
      stdout: expect.stringMatching(/^en-de: failed .*\n$/),
      stderr: 'Not installed: en-de\n',
    });
  });
});
