import type { HistoryEntry } from '@/storage/historyEntry';
import type { Settings } from '@/storage/SettingsRepository';
import type { Page } from '@playwright/test';

export interface StoredData {
  settings?: Partial<Settings>;
  history?: readonly HistoryEntry[];
  schemaVersion?: number;
}

/** Fills the app's storage before its first launch; a reload keeps any changes. */
export async function seedStorage(
  page: Page,
  { settings = {}, history = [], schemaVersion = 1 }: StoredData,
): Promise<void> {
  const values = Object.fromEntries([
    ['schema:version', schemaVersion],
    ...Object.entries(settings).map(([name, value]) => [
      `settings:${name}`,
      value,
    ]),
    ...history.map(entry => [`history:${entry.id}`, entry]),
  ]);
  await page.addInitScript(json => {
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(JSON.parse(json))) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, JSON.stringify(values));
}

/** Makes reads or writes of one collection, such as `history`, fail or hang. */
export async function breakStorage(
  page: Page,
  fault: {
    method: 'getItem' | 'setItem';
    collection: string;
    isPending?: boolean;
  },
): Promise<void> {
  await page.addInitScript(({ method, collection, isPending }) => {
    Storage.prototype[method] = new Proxy(Storage.prototype[method], {
      apply(original, storage, parameters) {
        if (!parameters[0].startsWith(`${collection}:`)) {
          return Reflect.apply(original, storage, parameters);
        }
        // AsyncStorage resolves with the returned value, so it adopts a promise.
        if (isPending) return new Promise(() => {});
        throw new Error(`${method} failed for ${parameters[0]}`);
      },
    }) as never;
  }, fault);
}
