import sharp from 'sharp';
import { createMenuPhoto, MENU_ITEMS, MENU_SIZE } from '../samples/menuPhoto';
import { dragCropFrame, getPhoto, pickPhoto } from '../support/actions';
import type { App } from '../support/App';
import { measureImageDifference } from '../support/measureImageDifference';
import { expect, test } from '../support/test';

/** Where the top right corner goes, which cuts off the title and the prices. */
const CORNER = { x: 0.66, y: 0.3 };
const DISHES = MENU_ITEMS.map(item => item.dish).join('\n');

/** Resampling stays below this; a turned or mirrored menu is far above it. */
const MAX_IMAGE_DIFFERENCE = 0.03;

/** Crops the picked menu to its dishes, and returns the image that is uploaded. */
async function cropToDishes(app: App): Promise<Buffer> {
  await dragCropFrame(app, { x: 1, y: 0 }, CORNER);
  const [request] = await Promise.all([
    app.page.waitForRequest(/\/ocr\?/),
    app.press('actions.translate'),
  ]);
  return request.postDataBuffer()!;
}

async function expectDishesOnly(app: App, upload: Buffer): Promise<void> {
  const top = Math.round(CORNER.y * MENU_SIZE.height);
  const width = Math.round(CORNER.x * MENU_SIZE.width);
  const expectedCrop = await sharp(await createMenuPhoto())
    .extract({ left: 0, top, width, height: MENU_SIZE.height - top })
    .toBuffer();
  expect(await measureImageDifference(upload, expectedCrop)).toBeLessThan(
    MAX_IMAGE_DIFFERENCE,
  );
  await expect(app.getButtonWith(MENU_ITEMS[0]!.dish)).toHaveText(DISHES);
}

test.beforeEach(async ({ app }) => {
  await app.launch('/camera', { settings: { targetLang: 'en' } });
});

test('check 7: shows the text of a cropped gallery photo and its translation', async ({
  app,
}) => {
  await pickPhoto(app, await createMenuPhoto());

  await cropToDishes(app);

  await expect(app.getButtonWith(MENU_ITEMS[0]!.dish)).toHaveText(DISHES);
  // Once over the photo, and once in the result card.
  await expect(app.getText(/fish.+duck.+tomato.+apple/is)).toHaveCount(2);
});

for (const orientation of [1, 3, 6, 8] as const) {
  test(`shows, crops and reads a photo with EXIF orientation ${orientation} upright`, async ({
    app,
  }) => {
    const uprightPhoto = await createMenuPhoto();

    await pickPhoto(app, await createMenuPhoto(orientation));

    await expect
      .poll(async () =>
        measureImageDifference(await getPhoto(app).screenshot(), uprightPhoto),
      )
      .toBeLessThan(MAX_IMAGE_DIFFERENCE);
    await expectDishesOnly(app, await cropToDishes(app));
  });
}

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('crops the side of the photo that was dragged', async ({ app }) => {
    await pickPhoto(app, await createMenuPhoto());

    await expectDishesOnly(app, await cropToDishes(app));
  });
});
