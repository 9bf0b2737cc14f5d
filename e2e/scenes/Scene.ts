import {
  type BrowserContext,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import { SCENE_TIME } from '../samples/history';
import type { App } from '../support/App';
import type { Stubs } from '../support/BackendRouter';
import { PERMISSIONS } from '../support/chromium';
import type { StoredData } from '../support/storedData';

/** One state of one screen, reachable in every variant. */
export interface Scene extends StoredData {
  name: string;
  /** It has no part that other scenes lack, so the axe test leaves it out. */
  isVariation?: boolean;
  path?: string;
  /** The real backend answers every other request. */
  stubs?: Stubs;
  /** The camera and the microphone are otherwise granted. */
  isPermissionDenied?: boolean;
  beforeLaunch?(page: Page): Promise<unknown>;
  steps?(app: App): Promise<unknown>;
  /** What tells this state from the others. */
  shows(app: App): Locator;
}

/** Prefixes the scenes' names with `feature`, and gives them its defaults. */
export function defineScenes(
  feature: string,
  defaults: Partial<Scene>,
  scenes: Scene[],
): Scene[] {
  return scenes.map(scene => ({
    ...defaults,
    ...scene,
    name: `${feature}-${scene.name}`,
    settings: { targetLang: 'es', ...defaults.settings, ...scene.settings },
    stubs: { ...defaults.stubs, ...scene.stubs },
  }));
}

/** Lets the request that the screen is waiting for run into its timeout. */
export async function expireRequest(app: App): Promise<void> {
  await expect(app.page.getByRole('progressbar').first()).toBeVisible();
  await app.page.clock.fastForward(REQUEST_TIMEOUT_MS);
}

export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const transitions = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      document.fonts.ready,
      ...transitions.map(animation => animation.finished),
      ...Array.from(document.images, image => image.decode()),
    ]);
    // Lists measure their rows in one frame and position them in the next.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Scenes run with `reuseContext`, which keeps these from the previous scene. */
async function resetContext(
  context: BrowserContext,
  { isPermissionDenied }: Scene,
): Promise<void> {
  await context.setOffline(false);
  if (isPermissionDenied) await context.clearPermissions();
  else await context.grantPermissions(PERMISSIONS);
}

export async function openScene(app: App, scene: Scene): Promise<void> {
  const { page } = app;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: SCENE_TIME });
  await resetContext(page.context(), scene);
  app.backend.addStubs(scene.stubs ?? {});
  await scene.beforeLaunch?.(page);

  await app.launch(scene.path, scene);
  await scene.steps?.(app);
  await expect(scene.shows(app).first()).toBeVisible();
  await waitForRendering(page);
}
