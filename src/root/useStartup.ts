import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { type AppRuntime, createAppRuntime } from '@/services/AppRuntime';
import type { AppServices } from '@/services/AppServices';
import { resumeAfterReload } from '@/services/layoutDirection';
import { FONT_ASSETS } from '@/theme/fonts';

export type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: unknown };

async function startApp(services: AppServices): Promise<AppRuntime> {
  const [runtime] = await Promise.all([
    createAppRuntime(services),
    // Text falls back to the system font.
    loadAsync(FONT_ASSETS).catch(() => {}),
  ]);
  await resumeAfterReload(runtime);
  return runtime;
}

/** Opens the stored data behind the splash screen. */
export function useStartup(
  services: AppServices,
): [Startup, retry: () => void] {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (!isLoading) return void hideAsync();
    startApp(services).then(
      runtime => setStartup({ status: 'ready', runtime }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, isLoading]);

  return [startup, () => setStartup({ status: 'loading' })];
}
