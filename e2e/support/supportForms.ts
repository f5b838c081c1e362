import type { Page } from '@playwright/test';
import { createPdf, createPhoto } from '../factories/attachments';
import { fillField, getButton, pressButton } from './app';
import { attachFiles } from './files';

/** Fills New request, with two photos and one PDF. */
export async function fillRequestForm(page: Page): Promise<void> {
  await fillField(page, 'Subject', 'Exchange rate');
  await page.getByRole('radio', { name: 'Costs' }).click();
  await fillField(page, 'Description', 'Which rate should I enter?');
  await pressButton(page, 'Add photos or files');
  await attachFiles(page, 'Photo library', [createPhoto(), createPhoto({ merchant: 'Taxi' })]);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Add photos or files');
  await attachFiles(page, 'Files', [createPdf()]);
  await getButton(page, 'Remove hotel-lipovka.pdf').waitFor();
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}
