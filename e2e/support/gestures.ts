import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 140;

/** Drags from the center of `target` to the left, which reveals a row's swipe action. */
export async function swipeLeft(page: Page, target: Locator) {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('the swipe target has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, {
    steps: 10,
  });
  await page.mouse.up();
}
