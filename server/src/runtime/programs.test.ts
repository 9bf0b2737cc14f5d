import { describe, expect, it } from 'vitest';
import { runProgram } from './programs';

const { signal } = new AbortController();

describe('runProgram', () => {
  it('passes input to the program and returns its output', async () => {
    const { stdout } = await runProgram('cat', [], { signal, input: 'café' });
    expect(stdout.toString()).toBe('café');
  });

  it('passes arguments without shell expansion', async () => {
    const { stdout } = await runProgram('echo', ['$HOME; *'], { signal });
    expect(stdout.toString()).toBe('$HOME; *\n');
  });

  it('kills a program that exceeds maxOutputBytes', async () => {
    const result = await runProgram('yes', [], { signal, maxOutputBytes: 10 });
    expect(result).toMatchObject({ isTruncated: true, exitCode: null });
  });

  it('rejects with the reason of an abort', async () => {
    const controller = new AbortController();
    const result = runProgram('sleep', ['60'], { signal: controller.signal });
    controller.abort(new Error('disconnected'));
    await expect(result).rejects.toThrow('disconnected');
  });

  it('reports a program that another process killed as engine_failed', async () => {
    await expect(
      runProgram('sh', ['-c', 'kill -KILL $$'], { signal }),
    ).rejects.toMatchObject({ code: 'engine_failed' });
  });

  it('reports a missing program as engine_failed', async () => {
    await expect(
      runProgram('no-such-program', [], { signal }),
    ).rejects.toMatchObject({ code: 'engine_failed' });
  });
});
