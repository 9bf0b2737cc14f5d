import { router } from 'expo-router';

export type TabPath = '/' | '/history' | '/dictionary' | '/phrasebook';

/** A screen that a link opened has nothing below it, and leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Shows a tab, closing whatever screens lie over the tabs. */
export function openTab(path: TabPath): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
