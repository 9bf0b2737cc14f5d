import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createWorkerDetector } from './createWorkerDetector';

const WORKER_SOURCE = `export default ({ text }) => {
  if (text === 'exit') process.exit(1);
  if (text === 'secret') throw new Error(text);
  return 'en';
};`;

async function startDetector() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tolka-detector-'));
  const workerPath = path.join(directory, 'worker.mjs');
  await writeFile(workerPath, WORKER_SOURCE);
  const detector = createWorkerDetector(workerPath);
  onTestFinished(async () => {
    await detector.close();
    await rm(directory, { recursive: true });
  });
  return (text: string) =>
    detector.detectLanguage({ text, preferredLanguages: [] });
}

describe('the worker detector', () => {
  it('replaces a worker that exits', async () => {
    const detectLanguage = await startDetector();

    await expect(detectLanguage('exit')).rejects.toMatchObject({
      code: 'engine_failed',
    });
    expect(await detectLanguage('hello')).toBe('en');
  });

  it("does not pass on the worker's error message", async () => {
    const detectLanguage = await startDetector();

    await expect(detectLanguage('secret')).rejects.toThrow(
      /^language detector failed$/,
    );
  });
});
