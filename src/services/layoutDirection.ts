import { getTextDirection } from '@/text/direction';
import type { AppRuntime } from './AppRuntime';

/** What the app was showing when it reloaded; the id of the stored drafts. */
type ReloadOrigin = 'settings' | 'launch';

/**
 * Reloads the app if the interface language runs against the native layout,
 * which React Native can change only by a reload. Typed text is kept.
 */
export async function reloadForDirection(
  { settings, reloadDrafts, device, ui }: AppRuntime,
  origin: ReloadOrigin,
): Promise<void> {
  const direction = getTextDirection(settings.store.getState().uiLang);
  if (direction === device.display.layoutDirection) return;
  await reloadDrafts.set(origin, ui.getState().drafts);
  await device.display.reloadInDirection(direction);
}

/**
 * Runs at start-up. It never reloads twice in a row, so a direction that fails
 * to apply cannot cause a loop.
 */
export async function resumeAfterReload(runtime: AppRuntime): Promise<void> {
  const [reload] = runtime.reloadDrafts.store.getState();
  if (!reload) return reloadForDirection(runtime, 'launch');
  const [origin, drafts] = reload;
  runtime.ui.setState({ drafts, shouldReopenSettings: origin === 'settings' });
  await runtime.reloadDrafts.remove([origin]);
}
