import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openConnection } from '../src/testing/openConnection';
import { SAMPLE_KINDS } from '../src/testing/samples';
import { startMonitoredServer } from '../src/testing/startMonitoredServer';
import { recordExchanges, startWorkload } from '../src/testing/workload';
import { POLL_OPTIONS } from './testing/polling';

const CLIENT_COUNT = 12;

/** What a client sees of a connection that the server has not read from. */
const CONNECTION_ERRORS = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE'];

/** Signals a server while every engine is in use and one connection is silent. */
async function stopUnderLoad(signal: NodeJS.Signals) {
  const server = await startMonitoredServer();
  onTestFinished(() => server.dispose());
  const exchanges = await recordExchanges(server.url, SAMPLE_KINDS, 1);
  const workload = startWorkload(server.url, exchanges, CLIENT_COUNT);
  onTestFinished(() => workload.stop());
  await vi.waitUntil(
    () => workload.outcomes.length > 2 * CLIENT_COUNT,
    POLL_OPTIONS,
  );
  await openConnection(server.url);
  const earlyCount = workload.outcomes.length;
  const exitCode = await server.stop(signal);
  await workload.stop();
  const lateResults = workload.outcomes
    .slice(earlyCount)
    .map(({ result }) => result);
  return { server, exitCode, lateResults };
}

describe('a server under load', () => {
  it('finishes its requests and exits on SIGTERM', async () => {
    const { server, exitCode, lateResults } = await stopUnderLoad('SIGTERM');
    const allowedResults = ['correct', 'rate_limited', ...CONNECTION_ERRORS];
    expect(lateResults).toContain('correct');
    expect(allowedResults).toEqual(expect.arrayContaining(lateResults));
    expect(exitCode).toBe(0);
    await expect.poll(() => server.listProcesses(), POLL_OPTIONS).toEqual([]);
  });

  it('leaves no process or file even after SIGKILL', async () => {
    const { server } = await stopUnderLoad('SIGKILL');
    await expect.poll(() => server.listProcesses(), POLL_OPTIONS).toEqual([]);
    expect(server.listFiles()).toEqual([]);
  });
});
