import path from 'node:path';
import { SCENES } from './scenes';
import { openScene } from './scenes/Scene';
import { SCREENSHOTS_DIRECTORY } from './support/paths';
import { expect, test } from './support/test';

for (const scene of SCENES) {
  test(scene.name, async ({ app, page }, { project }) => {
    await openScene(app, scene);
    await page.screenshot({
      path: path.join(SCREENSHOTS_DIRECTORY, project.name, `${scene.name}.png`),
      animations: 'disabled',
    });
    await expect(scene.shows(app).first()).toBeVisible({ timeout: 1_000 });
  });
}
