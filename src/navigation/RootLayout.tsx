import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useAppRuntime } from '@/services/AppRuntime';
import { durationsMs, useTheme } from '@/theme';

const FADE_OPTIONS = {
  animation: 'fade',
  animationDuration: durationsMs.transition,
} as const;

export function RootLayout(): ReactElement {
  const { ui } = useAppRuntime();
  const { colors } = useTheme();
  useAppLifecycle();

  useEffect(() => {
    if (!ui.getState().shouldReopenSettings) return;
    ui.setState({ shouldReopenSettings: false });
    router.navigate('/settings');
  }, [ui]);

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        orientation: 'portrait_up',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen
        name="languages"
        options={{
          ...FADE_OPTIONS,
          presentation: 'transparentModal',
          contentStyle: { backgroundColor: 'transparent' },
        }}
      />
      <Stack.Screen
        name="full-screen"
        options={{ ...FADE_OPTIONS, orientation: 'all' }}
      />
      {/* A second shared text replaces the first, so that one Back leaves. */}
      <Stack.Screen name="incoming" dangerouslySingular />
    </Stack>
  );
}
