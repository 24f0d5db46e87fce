import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

/** Waits for the development inbox to receive a mail to `email`, and returns the newest code. */
export async function waitForMailedCode(page: Page, email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
    const { items }: { items: { code: string }[] } = await response.json();
    code = items[0]?.code ?? '';
    expect(code).not.toBe('');
  }).toPass({ timeout: 20_000 });
  return code;
}
