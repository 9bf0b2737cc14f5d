import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDictation, type Dictation } from '@/audio/createDictation';
import type { Device } from '@/device/Device';
import {
  openRepositories,
  type Repositories,
} from '@/storage/openRepositories';
import type { AppServices } from './AppServices';
import { Connectivity } from './Connectivity';
import { SpeechPlayer } from './SpeechPlayer';
import type { TranslationApi } from './TranslationApi';
import { INITIAL_UI_STATE, type UiState } from './uiState';
import { withTimeoutAndFailureReport } from './withTimeoutAndFailureReport';

/** The objects that live as long as the app, built from its `AppServices`. */
export interface AppRuntime extends Repositories {
  api: TranslationApi;
  device: Device;
  connectivity: Connectivity;
  dictation: Dictation;
  speechPlayer: SpeechPlayer;
  ui: StoreApi<UiState>;
}

export async function createAppRuntime({
  api,
  storage,
  device,
}: AppServices): Promise<AppRuntime> {
  const preferredLocales = device.system.getPreferredLocales();
  const connectivity = new Connectivity(device.network, api);
  const wrappedApi = withTimeoutAndFailureReport(api, () =>
    connectivity.reportNetworkFailure(),
  );
  return {
    ...(await openRepositories(storage, preferredLocales)),
    api: wrappedApi,
    device,
    connectivity,
    dictation: createDictation({
      input: device.microphone,
      transcribe: wrappedApi.transcribe,
    }),
    speechPlayer: new SpeechPlayer(
      device.speechSynthesizer,
      device.audioPlayer,
    ),
    ui: createStore(() => INITIAL_UI_STATE),
  };
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires AppProviders');
  return runtime;
}
