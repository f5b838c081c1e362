import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pressButton, pressSheetButton } from './app';

interface ChosenFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

async function chooseFiles(
  page: Page,
  openDialog: () => Promise<void>,
  files: readonly ChosenFile[],
) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openDialog()]);
  await fileChooser.setFiles(
    files.map(({ fileName, mimeType, content }) => ({
      name: fileName,
      mimeType,
      buffer: Buffer.from(content),
    })),
  );
}

/** Presses a source in the open attachment sheet and chooses `files` in the browser's dialog. */
export function attachFiles(
  page: Page,
  source: 'Camera' | 'Photo library' | 'Files',
  files: readonly ChosenFile[],
): Promise<void> {
  return chooseFiles(page, () => pressSheetButton(page, source), files);
}

/** Presses "Choose file" and chooses a CSV file with `lines` in the browser's dialog. */
export function chooseCsvFile(
  page: Page,
  fileName: string,
  lines: readonly string[],
): Promise<void> {
  const file = { fileName, mimeType: 'text/csv', content: Buffer.from(lines.join('\r\n')) };
  return chooseFiles(page, () => pressButton(page, 'Choose file'), [file]);
}

/**
 * Presses a button that shares `fileName`, which the preview saves as a download. A browser without
 * a PDF viewer also downloads the viewer's frame, under another name.
 */
export async function receiveSharedFile(page: Page, buttonName: string | RegExp, fileName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download', (candidate) => candidate.suggestedFilename() === fileName),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}
