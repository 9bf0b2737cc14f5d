import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { HapticFeedbackContext } from '@/components/Touchable';
import { matchInterfaceLanguage } from '@/i18n/interfaceLanguages';
import { CrashScreen } from '@/screens/crash/CrashScreen';
import { type AppRuntime, AppRuntimeContext } from '@/services/AppRuntime';
import type { AppServices } from '@/services/AppServices';
import { Presentation } from './Presentation';
import { useStartup } from './useStartup';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A retry would delay the toast that a timeout has to show.
        retry: false,
        // Each query is enabled by Connectivity, which also knows the backend.
        networkMode: 'always',
        staleTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
  });
}

function RuntimeProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactElement {
  const { settings, device } = runtime;
  const uiLang = useStore(settings.store, state => state.uiLang);
  const appearance = useStore(settings.store, state => state.appearance);
  const [queryClient] = useState(createQueryClient);

  // The microphone would record the vibration.
  const playHaptic = useCallback(() => {
    if (!device.microphone.isOpen()) device.system.playHaptic();
  }, [device]);

  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <HapticFeedbackContext value={playHaptic}>
          <Presentation uiLang={uiLang} appearance={appearance}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </Presentation>
        </HapticFeedbackContext>
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}

/** Renders its children once the stored settings have loaded. */
export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement | null {
  const [startup, retry] = useStartup(services);
  if (startup.status === 'loading') return null;
  if (startup.status === 'ready') {
    return (
      <RuntimeProviders runtime={startup.runtime}>{children}</RuntimeProviders>
    );
  }
  const preferredLocales = services.device.system.getPreferredLocales();
  return (
    <Presentation
      uiLang={matchInterfaceLanguage(preferredLocales)}
      appearance="system"
    >
      <CrashScreen error={startup.error} retry={retry} />
    </Presentation>
  );
}
