import { createHttpTranslationApi } from '@/services/createHttpTranslationApi';
import type { TranslationApi } from '@/services/TranslationApi';
import Constants from 'expo-constants';
import { createFakeTranslationApi } from './createFakeTranslationApi';

/** The backend runs on the machine that serves the bundle. */
function getBackendUrl(): string {
  const bundleHost = Constants.expoConfig?.hostUri ?? location.host;
  const { hostname } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_BACKEND_PORT}`;
}

/** Builds the API that launcher/start.ts selects through the environment. */
export function createDevelopmentApi(): TranslationApi {
  const fakeModes = process.env.EXPO_PUBLIC_FAKE_MODES;
  return fakeModes
    ? createFakeTranslationApi(JSON.parse(fakeModes))
    : createHttpTranslationApi(getBackendUrl());
}
