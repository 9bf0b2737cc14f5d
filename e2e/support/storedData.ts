import { randomUUID } from 'node:crypto';
import type { HistoryEntry } from '@/storage/historyEntry';
import type { Settings } from '@/storage/SettingsRepository';
import type { Page } from '@playwright/test';

export interface StoredData {
  settings?: Partial<Settings>;
  history?: readonly HistoryEntry[];
  schemaVersion?: number;
}

function createItem(key: string, value: unknown) {
  return { key, json: JSON.stringify(value) };
}

/** Fills the app's storage before its first launch; a reload keeps any changes. */
export async function seedStorage(
  page: Page,
  { settings = {}, history = [], schemaVersion = 1 }: StoredData,
): Promise<void> {
  const items = [
    createItem('schema:version', schemaVersion),
    ...Object.entries(settings).map(([name, value]) =>
      createItem(`settings:${name}`, value),
    ),
    ...history.map(entry => createItem(`history:${entry.id}`, entry)),
  ];
  await page.addInitScript(
    seed => {
      // The script runs on every load, and sessionStorage outlives a reload.
      if (sessionStorage.getItem('seedId') === seed.id) return;
      sessionStorage.setItem('seedId', seed.id);
      for (const { key, json } of seed.items) localStorage.setItem(key, json);
    },
    { id: randomUUID(), items },
  );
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
