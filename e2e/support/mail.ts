import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

interface ReceivedMail {
  subject: string;
  /** The one-time code in the text, or empty. */
  code: string;
  attachmentNames: string[];
}

/** Waits for the development inbox to receive a mail to `email`, and returns the newest. */
export async function waitForMail(page: Page, email: string): Promise<ReceivedMail> {
  async function fetchMails(): Promise<[ReceivedMail, ...ReceivedMail[]]> {
    const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
    return (await response.json()).items;
  }
  await expect.poll(fetchMails, { timeout: 20_000 }).not.toHaveLength(0);
  return (await fetchMails())[0];
}

export const waitForMailedCode = async (page: Page, email: string) =>
  (await waitForMail(page, email)).code;
