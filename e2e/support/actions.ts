// The sequences of steps that both scenes and tests take.
import { expect, type Locator } from '@playwright/test';
import type { App } from './App';
import { dragFinger, measureBox, type Point, type Touch } from './gestures';

const SWIPE_DISTANCE = 150;

export async function translateText(app: App, text: string): Promise<void> {
  await app.fill('home.inputLabel', text);
  await app.press('actions.translate');
}

export async function lookUpWord(app: App, word: string): Promise<void> {
  await app.fill('dictionary.search', word);
  await app.page.keyboard.press('Enter');
}

/** The link that the share and selection menus open. */
export function createIncomingPath(text: string): string {
  return `/incoming?payload=${Buffer.from(text).toString('base64url')}`;
}

export async function openInterfacePicker(app: App): Promise<void> {
  await app
    .getButtonWith(app.strings.format('settings.interfaceLanguage'))
    .click();
}

/** Chooses a language in the open picker. */
export async function pickLanguage(app: App, code: string): Promise<void> {
  const name = app.strings.getLanguageName(code);
  await app.fill('languages.search', name);
  await app.page.getByRole('radio', { name }).click();
}

/** Each row names its languages with an arrow between them. */
export function getHistoryRows(app: App): Locator {
  return app.page.getByRole('button', { name: /[→←⇄]/ });
}

function getDirection(locator: Locator): Promise<string> {
  return locator.evaluate(element => getComputedStyle(element).direction);
}

/** Drags a history row towards the start of the line. */
export async function dragRow(row: Locator): Promise<Touch> {
  const box = await measureBox(row);
  const sign = (await getDirection(row)) === 'rtl' ? 1 : -1;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const end = { ...start, x: start.x + sign * SWIPE_DISTANCE };
  return dragFinger(row.page(), start, end);
}

export async function swipeRow(row: Locator): Promise<void> {
  const touch = await dragRow(row);
  await touch.release();
}

export async function pickPhoto(app: App, buffer: Buffer): Promise<void> {
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  await app.pickFile('camera.gallery', photo);
  await expect(app.getMessage('camera.cropHint')).toBeVisible();
}

/** The whole picture, on the crop screen and on the result screen. */
export function getPhoto(app: App): Locator {
  return app.getByRole('img', 'camera.photo').locator('img').first();
}

/** Drags the crop frame between two points, in fractions of the photo's size. */
export async function dragCropFrame(
  app: App,
  start: Point,
  end: Point,
): Promise<void> {
  await measureBox(app.getByRole('img', 'camera.photo'));
  const box = (await getPhoto(app).boundingBox())!;
  const convertToScreen = ({ x, y }: Point): Point => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  });
  const touch = await dragFinger(
    app.page,
    convertToScreen(start),
    convertToScreen(end),
  );
  await touch.release();
}

/** The button with which one side of a conversation speaks or types. */
export function getSideButton(
  app: App,
  action: 'speakIn' | 'typeIn',
  language: string,
): Locator {
  const values = app.nameLanguage(language);
  return app.getButtonWith(
    app.strings.format(`conversation.${action}`, values),
  );
}

/** Presses `button`, and stops the recording once `transcript` has appeared. */
export async function dictate(
  app: App,
  button: Locator,
  transcript: string | RegExp,
): Promise<void> {
  await button.click();
  await expect(app.getText(transcript)).toBeVisible();
  await app.getButtonWith(app.strings.format('voice.stop')).click();
}
