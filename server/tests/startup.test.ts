import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../src/testing/startServerProcess';

describe('a server that cannot start', () => {
  it('names an invalid variable, without a stack trace', async () => {
    await expect(startServerProcess({ PORT: 'eighty' })).rejects.toThrow(
      /^server exited with code 1:\nInvalid configuration\n.+\n +→ at PORT$/,
    );
  });

  it('says that its port is in use', async () => {
    const occupant = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void occupant.close());
    await once(occupant, 'listening');
    const { port } = occupant.address() as AddressInfo;
    await expect(startServerProcess({ PORT: `${port}` })).rejects.toThrow(
      `address already in use 127.0.0.1:${port}`,
    );
  });
});
