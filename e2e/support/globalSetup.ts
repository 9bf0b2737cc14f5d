import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import sirv from 'sirv';
import { buildServer } from '../../server/scripts/buildServer';
import { startServerProcess } from '../../server/src/testing/startServerProcess';
import { createMenuPhoto } from '../samples/menuPhoto';
import { createMicrophoneInput } from '../samples/recording';
import {
  CAMERA_INPUT_PATH,
  EXPORT_DIRECTORY,
  MEDIA_DIRECTORY,
  MICROPHONE_INPUT_PATH,
} from './paths';
import { exportPreview } from './preview';
import { startLoopbackServer } from './startLoopbackServer';

async function writeMediaInputs(): Promise<void> {
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  // One JPEG is a Motion JPEG stream of one frame, which Chromium repeats.
  // expo-camera mirrors a camera that does not say which way it faces.
  const cameraFrame = sharp(await createMenuPhoto()).flop();
  await writeFile(CAMERA_INPUT_PATH, await cameraFrame.toBuffer());
  await writeFile(MICROPHONE_INPUT_PATH, createMicrophoneInput());
}

/** Starts the preview and the backend, and returns the function that stops both. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  if (!process.env.SKIP_EXPORT) await exportPreview();
  await Promise.all([buildServer(), writeMediaInputs()]);

  const preview = await startLoopbackServer(
    sirv(EXPORT_DIRECTORY, { single: true }),
  );
  const backend = await startServerProcess({ CORS_ORIGINS: preview.url });
  // Playwright's workers inherit the environment.
  process.env.PREVIEW_URL = preview.url;
  process.env.BACKEND_URL = backend.url;

  return async () => {
    preview.stop();
    await backend.stop();
  };
}
