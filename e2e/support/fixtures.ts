import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { STORAGE_KEYS } from '@/services/session/storageKeys';

import { type Account, createOwner, type Owner } from './accounts';
import { PREVIEW_URL, REPOSITORY_DIRECTORY } from './environment';

interface Fixtures {
  /** The owner of a new organization with one location. */
  owner: Owner;
  isPhone: boolean;
  /** Opens a path as `account`, without the sign-in form. */
  openAs(account: Account, appPath?: string): Promise<void>;
  /** Writes .screenshots/<size>/<name>.png. */
  saveScreenshot(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  owner: async ({}, provide) => provide(await createOwner()),

  isPhone: ({}, provide, testInfo) => provide(testInfo.project.name === 'phone'),

  openAs: ({ page }, provide) =>
    provide(async ({ token }, appPath = '/') => {
      const localStorage = [{ name: STORAGE_KEYS.token, value: token }];
      await page
        .context()
        .setStorageState({ cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] });
      await page.goto(appPath);
    }),

  saveScreenshot: ({ page }, provide, testInfo) =>
    provide(async (name) => {
      // Animations run in JavaScript, so the page has settled when two captures are equal.
      // A spinner never settles, hence the limit.
      const filePath = path.join(
        REPOSITORY_DIRECTORY,
        '.screenshots',
        testInfo.project.name,
        `${name}.png`,
      );
      let previousImage: Buffer | undefined;
      for (let attempt = 0; attempt < 8; attempt++) {
        const image = await page.screenshot({ path: filePath, animations: 'disabled' });
        if (previousImage?.equals(image)) return;
        previousImage = image;
      }
    }),
});

export { expect };
