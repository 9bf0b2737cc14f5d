import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import type { AppServices } from '@/services/AppServices';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../routes');

/** Starts the app, inside `Root`, on the services that an entry point provides. */
export function registerApp(
  services: AppServices,
  Root: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Root>
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    </Root>
  ));
}
