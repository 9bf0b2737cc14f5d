import { test as base, expect } from '@playwright/test';
import { App } from './App';
import { BackendRouter } from './BackendRouter';
import { type SpokenUtterance, stubSpeechSynthesis } from './speechSynthesis';
import { loadStrings } from './strings';
import { type SafeAreaInsets, VARIANTS } from './variants';

interface Fixtures {
  app: App;
  backendUrl: string;
  safeAreaInsets: SafeAreaInsets;
  spokenUtterances: SpokenUtterance[];
  /** Fails the test on a page error, or on a request that leaves loopback. */
  pageGuard: void;
}

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return protocol.startsWith('http') && hostname !== '127.0.0.1';
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,
  backendUrl: process.env.BACKEND_URL ?? '',
  safeAreaInsets: [VARIANTS.light.safeAreaInsets, { option: true }],

  spokenUtterances: [
    async ({ page }, provide) => provide(await stubSpeechSynthesis(page)),
    { auto: true },
  ],

  pageGuard: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      const externalUrls: string[] = [];
      context.on('weberror', webError => {
        pageErrors.push(webError.error().stack || webError.error().message);
      });
      context.on('request', request => {
        const url = new URL(request.url());
        if (isExternalUrl(url)) externalUrls.push(url.href);
      });
      await provide();
      expect(pageErrors, 'page errors').toEqual([]);
      expect(externalUrls, 'requests that leave loopback').toEqual([]);
    },
    { auto: true },
  ],

  async app({ page, locale, backendUrl, safeAreaInsets }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    const backend = new BackendRouter(backendUrl);
    await backend.attach(page);
    await provide(new App(page, loadStrings(locale ?? 'en'), backend));
  },
});

export { expect };
