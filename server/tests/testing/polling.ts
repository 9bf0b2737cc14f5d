/** For `expect.poll` and `vi.waitUntil`, whose default is one second. */
export const POLL_OPTIONS = { timeout: 30_000, interval: 100 };
