import { SCENES } from '../scenes';
import { openScene, waitForRendering } from '../scenes/Scene';
import { findSeriousViolations, injectAxe } from '../support/axe';
import { expect, test } from '../support/test';

test.use({ reuseContext: true });

for (const scene of SCENES.filter(({ isVariation }) => !isVariation)) {
  test(`axe finds no serious violation in ${scene.name}`, async ({
    app,
    page,
  }) => {
    await openScene(app, scene);
    await injectAxe(page);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForRendering(page);

      expect.soft(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
