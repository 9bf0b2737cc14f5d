import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';
import {
  CAMERA_INPUT_PATH,
  FONTCONFIG_PATH,
  MICROPHONE_INPUT_PATH,
} from './paths';

export const PERMISSIONS = ['camera', 'microphone'];

function findChromium(): string {
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
}

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  env: { ...process.env, FONTCONFIG_FILE: FONTCONFIG_PATH },
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--disable-gpu',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--deny-permission-prompts',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_INPUT_PATH}`,
    `--use-file-for-fake-audio-capture=${MICROPHONE_INPUT_PATH}`,
  ],
};
