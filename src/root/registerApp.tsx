import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import type { AppServices } from '@/services/AppServices';
import { AppProviders } from './AppProviders';
import { createRemountGuard } from './createRemountGuard';

const routeContext = require.context('../routes');

/** Starts the app, inside `Root`, on the services that an entry point provides. */
export function registerApp(
  services: AppServices,
  Root: ComponentType<PropsWithChildren> = Fragment,
): void {
  const RemountGuard = createRemountGuard(services.device.display.reload);
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Root>
      <RemountGuard>
        <AppProviders services={services}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      </RemountGuard>
    </Root>
  ));
}
