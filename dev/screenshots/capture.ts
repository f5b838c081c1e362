import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { getTestEnvironment } from '../../e2e/support/environment';
import { ROOT_DIRECTORY } from '../stack/backend';
import { listAccessibilityViolations, scaleText } from './accessibility';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SETTLE_DELAY_MS = 350;
// Chromium's PDF viewer reports no event to the page. Its headless shell has no viewer at all.
const PDF_RENDER_DELAY_MS = 2000;
const LARGE_FONT_SCALE = 1.3;

const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

async function saveScreenshot(page: Page, directoryName: string, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`) });
}

async function saveScreenshots(page: Page, name: string): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of DEVICES) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${colorScheme}-${width}`, name);
    }
  }
  await scaleText(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, 'large-text', name);
}

/**
 * Saves the state that `prepareState` reaches: dark and light, at 390 and 320 points, and with large
 * text. Fails on an uncaught error or a serious accessibility violation.
 */
export function captureState(name: string, prepareState: (page: Page) => Promise<unknown>): void {
  test(name, async ({ page }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await prepareState(page);
    await saveScreenshots(page, name);
    expect([...pageErrors, ...(await listAccessibilityViolations(page))]).toEqual([]);
  });
}

export async function waitForPdf(page: Page): Promise<void> {
  await page.getByTitle('PDF').waitFor();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
}

function matchApiPath(pathPattern: RegExp) {
  const { apiUrl } = getTestEnvironment().backend;
  return (url: URL) => url.origin === apiUrl && pathPattern.test(url.pathname);
}

/** Leaves the matching requests unanswered, for a loading state. */
export async function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), () => {});
}

export async function replaceResponses(
  page: Page,
  pathPattern: RegExp,
  response: { status?: number; json: object },
): Promise<void> {
  await page.route(matchApiPath(pathPattern), (route) => route.fulfill(response));
}

/** Answers the matching requests with 500, for an error state. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  const json = { code: 'INTERNAL_ERROR', message: 'Something went wrong on our side. Try again.' };
  await replaceResponses(page, pathPattern, { status: 500, json });
}
