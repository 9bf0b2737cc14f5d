import { renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/root/AppProviders';
import type { HistoryEntry } from '@/storage/historyEntry';
import type { Settings } from '@/storage/SettingsRepository';
import { createFakeTranslationApi } from '../../dev/createFakeTranslationApi';
import { createFakeDevice } from './createFakeDevice';
import { createMemoryStorage } from './createMemoryStorage';
import { advanceTime, emitEvent } from './userActions';

// The router's testing library mocks this module; links arrive through it.
const linking = jest.requireMock('expo-linking');
const addLinkListener = jest.spyOn(linking, 'addEventListener');

export function createTestServices() {
  return {
    api: createFakeTranslationApi(),
    storage: createMemoryStorage(),
    device: createFakeDevice(),
  };
}

type TestServices = ReturnType<typeof createTestServices>;

interface RenderOptions {
  url?: string;
  services?: TestServices;
  settings?: Partial<Settings>;
  entries?: HistoryEntry[];
}

/** Starts the whole app, on its real routes, and waits until it has settled. */
export async function renderApp({
  url = '/',
  services = createTestServices(),
  settings = {},
  entries = [],
}: RenderOptions = {}) {
  const { values } = services.storage;
  for (const [name, value] of Object.entries(settings)) {
    values.set(`settings:${name}`, JSON.stringify(value));
  }
  for (const entry of entries) {
    values.set(`history:${entry.id}`, JSON.stringify(entry));
  }
  jest.spyOn(linking, 'getLinkingURL').mockReturnValue(`tolka:/${url}`);
  renderRouter('./src/routes', {
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime();
  return services;
}

/** Starts the app again on the same storage and device. */
export async function restartApp(services: TestServices, url = '/') {
  screen.unmount();
  await renderApp({ services, url });
}

/** Delivers a link to the running app, as the system does on a warm start. */
export function openLink(url: string) {
  const [, listener] = addLinkListener.mock.lastCall;
  return emitEvent(() => listener({ url: `tolka:/${url}` }));
}

export function readStoredEntries({ storage }: TestServices): HistoryEntry[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith('history:'))
    .map(([, json]) => JSON.parse(json));
}
