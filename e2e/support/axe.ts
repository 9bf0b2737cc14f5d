import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

declare const axe: typeof axeCore;

const AXE_PATH = fileURLToPath(import.meta.resolve('axe-core/axe.min.js'));

export async function injectAxe(page: Page): Promise<void> {
  await page.addScriptTag({ path: AXE_PATH });
}

/** Describes each element with a serious or critical violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const violations = await page.evaluate(
    async () => (await axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}
