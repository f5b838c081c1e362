import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';

/** Presses "Choose file" and picks a CSV file with `lines` in the browser's dialog. */
export async function chooseCsvFile(page: Page, name: string, lines: readonly string[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose file'),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
