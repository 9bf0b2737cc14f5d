import { fileURLToPath } from 'node:url';

function resolveFromRoot(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

export const DEV_DIRECTORY = resolveFromRoot('dev');
export const EXPORT_DIRECTORY = resolveFromRoot('dev/dist');
export const FONTCONFIG_PATH = resolveFromRoot('e2e/support/fonts.conf');
export const I18N_DIRECTORY = resolveFromRoot('src/i18n');
export const SCREENSHOTS_DIRECTORY = resolveFromRoot('screenshots');

/** What Chromium's camera and microphone deliver. The global setup writes them. */
export const MEDIA_DIRECTORY = resolveFromRoot('e2e/dist');
export const CAMERA_INPUT_PATH = resolveFromRoot('e2e/dist/camera.mjpeg');
export const MICROPHONE_INPUT_PATH = resolveFromRoot('e2e/dist/microphone.wav');
