import type { Page } from '@playwright/test';
import { API_URL_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../../dev/preview/storageKeys';
import type { ApiAccount } from '../../dev/stack/apiAccount';
import { getTestEnvironment } from './environment';

const PROFILE_STORAGE_KEY = 'consorta_profile_v1';

interface Options {
  /** Starts signed in as this user. */
  account?: ApiAccount;
  /** A deep link without its scheme: "project-home?projectId=…". */
  link?: string;
}

/** Opens the preview as a fresh install. */
export async function openApp(page: Page, { account, link = '' }: Options = {}): Promise<void> {
  const { backend, previewUrl } = getTestEnvironment();
  const storedValues: Record<string, string> = { [API_URL_STORAGE_KEY]: backend.apiUrl };
  if (account) {
    storedValues[TOKEN_STORAGE_KEY] = account.accessToken;
    storedValues[PROFILE_STORAGE_KEY] = JSON.stringify(
      await account.sendApiRequest('get', '/me', {}),
    );
  }

  // Storage belongs to an origin, so some document of the preview must be open to write it.
  await page.goto(`${previewUrl}/metadata.json`);
  await page.evaluate((values) => {
    localStorage.clear();
    Object.assign(localStorage, values);
  }, storedValues);
  await page.goto(`${previewUrl}/${link}`);
}

// Screens further down the stack stay in the document, so each locator keeps to what is visible.

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Presses a button of the open bottom sheet, where the screen behind it has one with that name. */
export function pressSheetButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return getField(page, label).fill(text);
}

export async function selectOption(page: Page, fieldLabel: string, option: string | RegExp) {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

export async function selectDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  await page.getByLabel('Chosen date').fill(date);
  await pressSheetButton(page, 'Done');
}
