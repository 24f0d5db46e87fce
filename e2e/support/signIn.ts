import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { getButton, getTextbox } from './catalog';

type Credentials = Pick<Account, 'email' | 'password'>;

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitSignUp(page: Page, { email, password }: Credentials) {
  await getTextbox(page, 'Your name').fill('Dana Whitfield');
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}
