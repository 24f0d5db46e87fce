import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 7;
const STEP_DISTANCE = 20;

/** Swipes left from the center of `target`. It uses touch, since a mouse drag also ends in a click. */
export async function swipeLeft(page: Page, target: Locator) {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error('the swipe target has no bounding box');
  const session = await page.context().newCDPSession(page);

  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width / 2 - step * STEP_DISTANCE, y: box.y + box.height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
