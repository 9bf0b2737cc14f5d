import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '@/services/AppRuntime';
import type { Settings } from '@/storage/SettingsRepository';
import { useFeedback } from './useFeedback';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useAppRuntime().settings.store, settings => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useAppRuntime();
  const { reportSaveFailure } = useFeedback();
  return useCallback(
    changes => void settings.update(changes).catch(reportSaveFailure),
    [settings, reportSaveFailure],
  );
}
