import type { Page } from '@playwright/test';
import type { FileContent } from '../../dev/stack/uploadAttachment';
import { pressSheetButton } from './app';

/** Presses a source in the open attachment sheet and chooses `files` in the browser's dialog. */
export async function attachFiles(
  page: Page,
  source: 'Camera' | 'Photo library' | 'Files',
  files: readonly FileContent[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressSheetButton(page, source),
  ]);
  await fileChooser.setFiles(
    files.map(({ fileName, mimeType, content }) => ({
      name: fileName,
      mimeType,
      buffer: Buffer.from(content),
    })),
  );
}
