import { createStore } from 'zustand/vanilla';
import type { Network } from '@/device/network';
import { runWithTimeout } from './runWithTimeout';
import type { TranslationApi } from './TranslationApi';

const PROBE_INTERVAL_MS = 3_000;
const PROBE_TIMEOUT_MS = 5_000;

/**
 * The app is online while the phone has a connection and the backend is
 * reachable. After a network failure, /health is probed until it answers.
 */
export class Connectivity {
  readonly store = createStore(() => ({
    isConnected: true,
    isBackendReachable: true,
  }));

  private probeTimer?: ReturnType<typeof setTimeout>;
  private isStarted = false;

  constructor(
    private readonly network: Network,
    private readonly api: TranslationApi,
  ) {}

  /** Returns the function that stops the monitoring. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribe = this.network.subscribe(isConnected =>
      this.store.setState({ isConnected }),
    );
    return () => {
      this.isStarted = false;
      unsubscribe();
      clearTimeout(this.probeTimer);
    };
  }

  reportNetworkFailure(): void {
    this.store.setState({ isBackendReachable: false });
    clearTimeout(this.probeTimer);
    if (!this.isStarted) return;
    this.probeTimer = setTimeout(() => this.probeBackend(), PROBE_INTERVAL_MS);
  }

  private async probeBackend(): Promise<void> {
    try {
      await runWithTimeout(
        signal => this.api.checkHealth(signal),
        PROBE_TIMEOUT_MS,
      );
      this.store.setState({ isBackendReachable: true });
    } catch {
      this.reportNetworkFailure();
    }
  }
}
