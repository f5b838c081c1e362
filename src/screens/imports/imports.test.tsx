import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import {
  createImportChange,
  createImportPreview,
  createImportResult,
} from '../../../test/factories/imports';
import { createProject } from '../../../test/factories/projects';
import { cachedFileIds, setPickerResult } from '../../../test/fakeFileServices';
import { pressButton, pressControl, pressSheetButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import type { Schema } from '../../lib/apiContract';

const IMPORT_PATH = '/organisations/{orgId}/payroll-import';
const PREVIEW_PATH = `${IMPORT_PATH}/preview`;

async function choosePayrollFile(
  preview: Schema<'ImportPreviewResponse'> = createImportPreview(),
  sizeBytes = 2048,
) {
  fakeServer.setResponse('put', PREVIEW_PATH, preview);
  fakeServer.setResponse('put', IMPORT_PATH, createImportResult());
  setPickerResult([{ fileName: 'payroll.csv', sizeBytes }]);
  await renderApp({ user: createAdministrator(), link: 'import-payroll' });
  await pressButton('Choose file');
}

async function confirmImport() {
  await pressButton('Import');
  await pressSheetButton('Import');
}

describe('choosing a file', () => {
  it('stays on the first step when the picker is cancelled', async () => {
    await renderApp({ user: createAdministrator(), link: 'import-payroll' });
    await pressButton('Choose file');
    expect(screen.getByText('Columns')).toBeOnTheScreen();
  });

  it('refuses more than 5 MB without uploading', async () => {
    await choosePayrollFile(undefined, 6 * 1024 * 1024);
    expect(await screen.findByText(/larger than the 5 MB limit/)).toBeOnTheScreen();
    expect(fakeServer.listRequests('put', PREVIEW_PATH)).toEqual([]);
  });

  it('shows why the server refuses the file', async () => {
    const refusal = {
      status: 422,
      code: 'MISSING_COLUMN',
      message: 'The column “Cost” is missing.',
    };
    fakeServer.injectFault('put', PREVIEW_PATH, { type: 'errorResponse', ...refusal });
    await choosePayrollFile();
    expect(await screen.findByText('The column “Cost” is missing.')).toBeOnTheScreen();
  });

  it('keeps the file for a retry when the upload fails', async () => {
    fakeServer.injectFault('put', PREVIEW_PATH, { type: 'networkFailure' }, 2);
    await choosePayrollFile();
    await advanceTime(2000);
    await pressButton('Retry');
    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  });

  it('sends the answer about the date order with the confirmation', async () => {
    const dates = { dayFirstDate: '2026-03-02', monthFirstDate: '2026-02-03' };
    await choosePayrollFile({ type: 'dateOrderQuestion', text: '02/03/2026', ...dates });
    fakeServer.setResponse('put', PREVIEW_PATH, createImportPreview());
    await pressButton(/^3 February 2026/);
    await confirmImport();
    expect(fakeServer.listRequests('put', IMPORT_PATH)).toMatchObject([
      { query: { dateOrder: 'monthFirst', previewHash: 'first-hash' } },
    ]);
  });
});

describe('the preview', () => {
  const note = {
    rowNumbers: [3, 4, 5, 6, 7, 8],
    rowCount: 12,
    column: 'Name',
    message: 'Unknown.',
  };
  const notes = { rowCount: 12, items: [note], omittedItemCount: 0 };

  it('opens on the problems, by row and column', async () => {
    await choosePayrollFile(createImportPreview({ problems: notes }));
    expect(await screen.findByText('Rows 3, 4, 5, 6, 7 and 7 more · Name')).toBeOnTheScreen();
  });

  it('cannot be imported with problems', async () => {
    await choosePayrollFile(createImportPreview({ problems: notes }));
    expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('lists the rows that are left out', async () => {
    await choosePayrollFile(createImportPreview({ skippedRows: notes }));
    await pressControl('radio', 'Left out (12)');
    expect(screen.getByText('Unknown.')).toBeOnTheScreen();
  });

  it('says when the file is already imported', async () => {
    const summary = createImportResult({ addedCount: 0, unchangedCount: 1 });
    const changes = [createImportChange({ action: 'unchanged' })];
    await choosePayrollFile(createImportPreview({ summary, changes }));
    expect(await screen.findByText(/already in Consorta/)).toBeOnTheScreen();
  });

  it('shows one’s own hours by day, with what they replace', async () => {
    const user = createStaffMember();
    const project = createProject(user);
    const change = createImportChange({
      action: 'replaced',
      startDate: '2026-03-02',
      replacedDescription: 'WP1 8 h',
    });
    const preview = createImportPreview({ changes: [change] });
    fakeServer.setResponse('put', '/projects/{projectId}/hours-import/{scope}/preview', preview);
    setPickerResult([{ fileName: 'toggl.csv' }]);
    await renderApp({ user, link: `import-hours?projectId=${project.id}` });
    await pressButton('Choose file');
    expect(await screen.findByText('Mon 2 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText('Replaces WP1 8 h')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('shows the result', async () => {
    await choosePayrollFile();
    await confirmImport();
    expect(await screen.findByText('1 cost imported')).toBeOnTheScreen();
  });

  it('does not upload the file for another preview', async () => {
    await choosePayrollFile();
    await confirmImport();
    await screen.findByText('1 cost imported');
    expect(fakeServer.listRequests('put', PREVIEW_PATH)).toHaveLength(1);
  });

  it('removes the file from the phone', async () => {
    await choosePayrollFile();
    await confirmImport();
    await screen.findByText('1 cost imported');
    expect(cachedFileIds.size).toBe(0);
  });

  it('loads the new preview when the old one is outdated', async () => {
    await choosePayrollFile();
    const refusal = { status: 409, code: 'PREVIEW_OUTDATED', message: 'The records changed.' };
    fakeServer.injectFault('put', IMPORT_PATH, { type: 'errorResponse', ...refusal });
    const changes = [createImportChange({ action: 'replaced', replacedDescription: '€1.00' })];
    fakeServer.setResponse('put', PREVIEW_PATH, createImportPreview({ changes }));
    await confirmImport();
    await screen.findByText('The records changed.');
    await pressSheetButton('Cancel');
    expect(await screen.findByText('Replaces €1.00')).toBeOnTheScreen();
  });
});
