import { describe, expect, it, onTestFinished } from 'vitest';
import { ProcessChain } from './ProcessChain';

const ENGINE_FAILED = { code: 'engine_failed' };

function startChain(commands: string[], stallTimeoutMs = 120_000) {
  const chain = new ProcessChain(commands, { stallTimeoutMs });
  onTestFinished(() => chain.close());
  return chain;
}

describe('ProcessChain', () => {
  it('passes concurrent frames through every stage, in order', async () => {
    const chain = startChain(['sed -zu s/one/two/', 'sed -zu s/two/three/']);

    const outputs = await Promise.all(
      ['one', 'zero'].map(text => chain.process(text)),
    );

    expect(outputs).toEqual(['three', 'zero']);
  });

  it('fails when a stage gives no output', async () => {
    const chain = startChain(['cat', 'sleep 120'], 500);

    await expect(chain.process('one')).rejects.toMatchObject(ENGINE_FAILED);
  });

  it('fails when a stage drops the end of a frame', async () => {
    const chain = startChain(["sed -zu 's/two.*//'"]);

    await expect(chain.process('one two')).rejects.toMatchObject(ENGINE_FAILED);
  });

  it('fails when a program is not installed', async () => {
    const chain = startChain(['cat', 'tolka-missing-program', 'cat']);

    await expect(chain.process('one')).rejects.toMatchObject(ENGINE_FAILED);
  });
});
