import { useStore } from 'zustand';
import { useAppRuntime } from '@/services/AppRuntime';

export function useIsOnline(): boolean {
  return useStore(
    useAppRuntime().connectivity.store,
    state => state.isConnected && state.isBackendReachable,
  );
}

export function useIsInForeground(): boolean {
  return useStore(useAppRuntime().ui, state => state.isInForeground);
}
