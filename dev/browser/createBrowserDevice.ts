import { audioPlayer } from '@/device/audioPlayer';
import type { Device } from '@/device/Device';
import { photos } from '@/device/photos';
import { speechSynthesizer } from '@/device/speechSynthesizer';
import { system } from '@/device/system';
import { browserCamera } from './browserCamera';
import { browserFiles } from './browserFiles';
import { createBrowserDisplay } from './createBrowserDisplay';
import { createBrowserMicrophone } from './createBrowserMicrophone';

/** The phone's adapters, with stand-ins for those that a browser cannot run. */
export function createBrowserDevice(): Device {
  return {
    audioPlayer,
    photos,
    speechSynthesizer,
    camera: browserCamera,
    display: createBrowserDisplay(),
    files: browserFiles,
    microphone: createBrowserMicrophone(),
    network: {
      subscribe(listener) {
        const notify = (): void => listener(navigator.onLine);
        const controller = new AbortController();
        addEventListener('online', notify, { signal: controller.signal });
        addEventListener('offline', notify, { signal: controller.signal });
        notify();
        return () => controller.abort();
      },
    },
    system: {
      ...system,
      playHaptic() {},
      openSettings: async () =>
        alert('Allow it in the site settings, next to the address bar.'),
    },
  };
}
