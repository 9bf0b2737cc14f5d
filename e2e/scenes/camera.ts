import type { Page, Request } from '@playwright/test';
import {
  createBlankPhoto,
  createMenuPhoto,
  MENU_ITEMS,
} from '../samples/menuPhoto';
import { dragCropFrame, pickPhoto } from '../support/actions';
import type { App } from '../support/App';
import {
  createRefusal,
  createTranslation,
  readSourceText,
  type Reply,
} from '../support/BackendRouter';
import { defineScenes, expireRequest } from './Scene';

function translateMenu(request: Request): Reply {
  const result = MENU_ITEMS.reduce(
    (text, { dish, english }) => text.replace(dish, english),
    readSourceText(request),
  );
  return createTranslation(result, { detectedLang: 'fr' });
}

async function readPhoto(app: App, photo = createMenuPhoto()): Promise<void> {
  await pickPhoto(app, await photo);
  await app.press('actions.translate');
}

function waitForPreview({ page }: App): Promise<unknown> {
  return page.waitForFunction(
    () => document.querySelector('video')?.currentTime,
  );
}

/** The permission is granted, but the preview's stream cannot be opened. */
function occupyCamera(page: Page): Promise<unknown> {
  return page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = constraints =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('in use', 'NotReadableError'));
  });
}

export const CAMERA_SCENES = defineScenes(
  'camera',
  {
    path: '/camera',
    settings: { targetLang: 'en' },
    stubs: { translate: translateMenu },
    steps: readPhoto,
  },
  [
    {
      name: 'preview',
      steps: waitForPreview,
      shows: app => app.getButton('camera.capture'),
    },
    {
      name: 'crop',
      async steps(app) {
        await pickPhoto(app, await createMenuPhoto());
        await dragCropFrame(app, { x: 0, y: 0 }, { x: 0.1, y: 0.29 });
        await dragCropFrame(app, { x: 1, y: 1 }, { x: 0.92, y: 0.88 });
      },
      shows: app => app.getButton('camera.rotate'),
    },
    {
      name: 'reading',
      stubs: { ocr: 'pending' },
      shows: app => app.getByRole('progressbar', 'camera.reading'),
    },
    { name: 'overlay', shows: app => app.getButton('camera.showOriginal') },
    {
      name: 'original',
      isVariation: true,
      async steps(app) {
        await readPhoto(app);
        await app.press('camera.showOriginal');
      },
      shows: app => app.getButton('camera.showTranslation'),
    },
    {
      name: 'editing',
      isVariation: true,
      async steps(app) {
        await readPhoto(app);
        await app.press('actions.edit');
        await app.getButton('actions.cancel').scrollIntoViewIfNeeded();
      },
      shows: app => app.getByRole('textbox', 'home.inputLabel'),
    },
    {
      name: 'no-text',
      isVariation: true,
      steps: app => readPhoto(app, createBlankPhoto()),
      shows: app => app.getMessage('camera.noTextTitle'),
    },
    {
      name: 'unsupported',
      isVariation: true,
      settings: { sourceLang: 'ta' },
      stubs: { ocr: createRefusal('unsupported_language', 'ta') },
      shows: app =>
        app.getMessage('camera.unsupportedTitle', app.nameLanguage('ta')),
    },
    {
      name: 'failed',
      stubs: { ocr: createRefusal('engine_failed') },
      shows: app => app.getMessage('errors.failedTitle'),
    },
    {
      name: 'timeout',
      isVariation: true,
      stubs: { ocr: 'pending' },
      async steps(app) {
        await Promise.all([app.page.waitForRequest(/\/ocr\?/), readPhoto(app)]);
        await expireRequest(app);
      },
      shows: app => app.getMessage('errors.timeout'),
    },
    {
      name: 'offline',
      isVariation: true,
      async steps(app) {
        await waitForPreview(app);
        await app.setOffline(true);
      },
      shows: app => app.getMessage('errors.offline'),
    },
    {
      name: 'permission-denied',
      isPermissionDenied: true,
      steps: undefined,
      shows: app => app.getMessage('camera.permissionTitle'),
    },
    {
      name: 'in-use',
      isVariation: true,
      beforeLaunch: occupyCamera,
      steps: undefined,
      shows: app => app.getMessage('camera.failedTitle'),
    },
  ],
);
