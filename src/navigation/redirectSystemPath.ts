import { clearInitialURL, getLinkingURL } from 'expo-linking';

/** Android's Recents replays the intent that started the task, however old. */
const MAX_INCOMING_AGE_MS = 60_000;

function isReplayed(url: string): boolean {
  const sentAt = Number(/[?&]sentAt=(\d+)/.exec(url)?.[1]);
  return Date.now() - sentAt > MAX_INCOMING_AGE_MS;
}

/** Decides which route a link from the system opens. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string {
  // The router gives up on the launch URL after 150 ms; expo-linking keeps it.
  const url = initial ? getLinkingURL() : path;
  // Otherwise the reload for a change of direction would open the link again.
  clearInitialURL();
  return url === null || isReplayed(url) ? '/' : url;
}
