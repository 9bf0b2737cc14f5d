import { getTextDirection } from '@/text/direction';
import type { AppRuntime } from './AppRuntime';

const SNAPSHOT_ID = 'pending';

/**
 * Reloads the app if the interface language runs against the native layout,
 * which React Native can change only by a reload. Unsaved text is kept.
 */
export async function reloadForDirection(
  { settings, reloadSnapshots, device, ui }: AppRuntime,
  { shouldReopenSettings }: { shouldReopenSettings: boolean },
): Promise<void> {
  const direction = getTextDirection(settings.store.getState().uiLang);
  if (direction === device.display.layoutDirection) return;
  const { drafts, conversation } = ui.getState();
  await reloadSnapshots.set(SNAPSHOT_ID, {
    drafts,
    conversation,
    shouldReopenSettings,
  });
  await device.display.reloadInDirection(direction);
}

/**
 * Runs at start-up. It never reloads twice in a row, so a direction that fails
 * to apply cannot cause a loop.
 */
export async function resumeAfterReload(runtime: AppRuntime): Promise<void> {
  const snapshot = runtime.reloadSnapshots.get(SNAPSHOT_ID);
  if (!snapshot)
    return reloadForDirection(runtime, { shouldReopenSettings: false });
  runtime.ui.setState(snapshot);
  await runtime.reloadSnapshots.remove([SNAPSHOT_ID]);
}
