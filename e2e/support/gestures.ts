import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Touch {
  release(): Promise<void>;
}

/** Waits until `locator` can be touched, and returns its box on the screen. */
export async function measureBox(locator: Locator) {
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Moves a finger from `start` to `end`, where it stays until it is released. */
export async function dragFinger(
  page: Page,
  start: Point,
  end: Point,
): Promise<Touch> {
  // Playwright's own touchscreen can only tap.
  const session = await page.context().newCDPSession(page);
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const fraction = moveIndex / MOVE_COUNT;
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  return {
    async release() {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
    },
  };
}
