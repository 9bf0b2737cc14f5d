import type { Device } from '@/device/Device';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import type { TranslationApi } from './TranslationApi';

/** Everything outside the app. An entry point or a test provides it. */
export interface AppServices {
  api: TranslationApi;
  storage: KeyValueStorage;
  device: Device;
}
