import { expect, test, type Locator, type Page } from '@playwright/test';
import { getButton, getText, openApp, pressSheetButton } from '../../e2e/support/app';
import { getTestEnvironment } from '../../e2e/support/environment';
import { createApiAccount } from '../stack/apiAccount';
import { measureTap, startObserving } from './measureTap';

const DAY_WITH_HOURS = /^Wednesday \d+ .* on WP/;

/** A control, and the controls of the screen or sheet that it opens. */
interface Tap {
  label: RegExp;
  children?: Tap[];
}

const TAPS: Tap[] = [
  {
    label: /^BENCH1/,
    children: [
      { label: /^Timesheets$/ },
      { label: /^Team timesheets/ },
      { label: /^Trips$/, children: [{ label: /^Brussels/ }] },
      { label: /^Timeline/ },
      { label: /^Budget/ },
      { label: /^All deliverables/ },
      { label: /^All partners/ },
      {
        label: /^Reports$/,
        children: [
          { label: /^Financial statement.*Period 2/, children: [{ label: /Personnel/ }] },
          { label: /^Period report.*Period 2/ },
        ],
      },
    ],
  },
];

async function openCoordinatorApp(page: Page, screenPath?: string) {
  const { backend, demoAccounts } = getTestEnvironment();
  if (!demoAccounts.coordinator) {
    throw new Error('Expected demoAccounts.coordinator from the global set-up');
  }
  const account = createApiAccount(backend, demoAccounts.coordinator);
  const { items } = await account.sendApiRequest('get', '/projects', {});
  await openApp(page, { account, link: screenPath && `${screenPath}?projectId=${items[0]?.id}` });
}

test('times the first and second visit of each main screen', async ({ page }) => {
  const rows: object[] = [];
  async function visitScreens(taps: readonly Tap[]) {
    for (const { label, children = [] } of taps) {
      const control = getButton(page, label).first();
      const firstVisit = await measureTap(page, control);
      await measureTap(page, getButton(page, 'Back'));
      const secondVisit = await measureTap(page, control);
      rows.push({
        control: label.source,
        'press ms': firstVisit.pressMs,
        'first visit ms': firstVisit.releaseMs,
        'second visit ms': secondVisit.releaseMs,
        'second visit complete ms': secondVisit.completeMs,
        'sequential requests': firstVisit.sequentialRequestCount,
        'spinner on second visit': secondVisit.hasShownSpinner,
      });
      await visitScreens(children);
      await measureTap(page, getButton(page, 'Back'));
    }
  }

  await openCoordinatorApp(page);
  await getButton(page, /^BENCH1/)
    .first()
    .waitFor();
  await startObserving(page);
  try {
    await visitScreens(TAPS);
  } finally {
    console.table(rows);
  }
});

test('times the taps of the timesheet editor', async ({ page }) => {
  await openCoordinatorApp(page, 'timesheet');
  await getButton(page, DAY_WITH_HOURS).first().waitFor();
  await startObserving(page);
  const controls: Record<string, Locator> = {
    'open a day': getButton(page, DAY_WITH_HOURS).first(),
    'close the day': getButton(page, 'Done'),
    'previous month': getButton(page, 'Previous month'),
    'next month': getButton(page, 'Next month'),
  };
  const rows = [];
  for (const [name, control] of Object.entries(controls)) {
    const { pressMs, releaseMs } = await measureTap(page, control);
    rows.push({ control: name, 'press ms': pressMs, 'release ms': releaseMs });
  }
  console.table(rows);
});

test('renders only the edited day again', async ({ page }) => {
  await page.coverage.startJSCoverage();
  await openCoordinatorApp(page, 'timesheet');
  await getButton(page, DAY_WITH_HOURS).first().click();
  const field = page.getByRole('textbox', { name: /^Hours on/ }).first();
  const hours = (await field.inputValue()) === '1' ? '2' : '1';
  // Restarting the coverage resets its call counts.
  await page.coverage.stopJSCoverage();
  await page.coverage.startJSCoverage();

  await field.fill(hours);
  await pressSheetButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();

  const functions = (await page.coverage.stopJSCoverage()).flatMap((script) => script.functions);
  const dayCell = functions.find(({ functionName }) => functionName === 'DayCellContent');
  console.log(`Renders of a day cell: ${dayCell?.ranges[0]?.count}`);
  expect(dayCell?.ranges[0]?.count).toBeLessThanOrEqual(3);
});

test('mounts only the visible rows of a list of 2,000', async ({ page }) => {
  await page.route('**/projects/*/deliverables', async (route) => {
    const response = await route.fetch();
    const [deliverable] = (await response.json()).items;
    const items = Array.from({ length: 2000 }, (_, index) => ({
      ...deliverable,
      id: String(index),
      title: 'Repeated row',
    }));
    await route.fulfill({ response, json: { items } });
  });

  await openCoordinatorApp(page, 'deliverables');

  const rows = getText(page, /Repeated row/);
  await rows.first().waitFor();
  console.log(`Mounted rows: ${await rows.count()}`);
  expect(await rows.count()).toBeLessThan(50);
});
