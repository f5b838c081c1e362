import { act, screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator } from '../../../test/factories/accounts';
import { createWorkPackage } from '../../../test/factories/plan';
import { createProject } from '../../../test/factories/projects';
import { createStatement, PARTNER_ORGANISATION } from '../../../test/factories/reports';
import { cachedFileIds } from '../../../test/fakeFileServices';
import { fakeServices, setConnection } from '../../../test/fakeServices';
import { pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { terminateSession } from '../../store/sessionStore';

const STATEMENT_DOCUMENT_PATH = '/periods/{periodId}/statements/{orgId}/document';
const ARCHIVE_PATH = '/periods/{periodId}/statements/{orgId}/audit-archive';
const SLOW_RESPONSE = { type: 'delay', durationMs: 5000 } as const;

async function openDocuments(options = {}, screenName = 'statement') {
  const user = createAdministrator();
  const project = createProject(user);
  const period = project.periods[0];
  const { orgId } = createStatement(period, { amounts: { personnel: ['186450'] }, ...options });
  const link = `${screenName}?projectId=${project.id}&periodId=${period.id}&orgId=${orgId}`;
  await renderApp({ user, link });
  await pressButton(/^Documents/);
}

function listSharedFileNames(): string[] {
  return jest.mocked(fakeServices.fileStore.shareFile).mock.calls.map(([, file]) => file.fileName);
}

describe("a statement's documents", () => {
  it('shows the PDF in the viewer', async () => {
    await openDocuments();
    await pressButton(/^PDF/);
    expect(await screen.findByText(/^PDF at file:/)).toBeOnTheScreen();
  });

  it('shares the spreadsheet under the name of its statement', async () => {
    await openDocuments();
    await pressButton(/^Spreadsheet/);
    expect(listSharedFileNames()).toEqual(['Financial statement GRIDX P1 Nordvik Energy.xlsx']);
  });

  it('downloads again on each press and keeps only the latest copy', async () => {
    await openDocuments();
    await pressButton(/^Spreadsheet/);
    await pressButton(/^Spreadsheet/);
    expect(fakeServer.listRequests('get', STATEMENT_DOCUMENT_PATH)).toHaveLength(2);
    expect(cachedFileIds.size).toBe(1);
  });

  it('does not fall back on an earlier copy when a download fails', async () => {
    await openDocuments();
    await pressButton(/^Spreadsheet/);
    fakeServer.injectFault('get', STATEMENT_DOCUMENT_PATH, { type: 'networkFailure' });
    await pressButton(/^Spreadsheet/);
    expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();
    expect(listSharedFileNames()).toHaveLength(1);
  });

  it("deletes downloads with the account's data", async () => {
    await openDocuments();
    await pressButton(/^Audit archive/);
    expect(cachedFileIds.size).toBe(1);
    await act(() => terminateSession('signedOut'));
    expect(cachedFileIds.size).toBe(0);
  });

  it("shows the archive's progress", async () => {
    jest.spyOn(fakeServices.fileStore, 'downloadFile').mockImplementationOnce((_file, transfer) => {
      transfer.onProgress(1_048_576);
      return new Promise(() => {});
    });
    await openDocuments();
    await pressButton(/^Audit archive/);
    expect(screen.getByText('Downloading 1.0 MB')).toBeOnTheScreen();
  });

  it('cancels a download without an error', async () => {
    await openDocuments();
    fakeServer.injectFault('get', ARCHIVE_PATH, SLOW_RESPONSE);
    await pressButton(/^Audit archive/);
    await pressButton('Cancel Audit archive');
    await advanceTime(SLOW_RESPONSE.durationMs);
    expect(screen.getByRole('button', { name: /^Audit archive/ })).toBeOnTheScreen();
    expect(listSharedFileNames()).toEqual([]);
  });

  it('cancels a download when the user leaves the screen', async () => {
    await openDocuments();
    fakeServer.injectFault('get', ARCHIVE_PATH, SLOW_RESPONSE);
    await pressButton(/^Audit archive/);
    await pressButton('Back');
    await advanceTime(SLOW_RESPONSE.durationMs);
    expect(listSharedFileNames()).toEqual([]);
  });

  it("shows the server's reason for a refusal", async () => {
    await openDocuments();
    const refusal = { status: 422, code: 'ARCHIVE_FILE_MISSING', message: 'A file is lost.' };
    fakeServer.injectFault('get', ARCHIVE_PATH, { type: 'errorResponse', ...refusal }, Infinity);
    await pressButton(/^Audit archive/);
    expect(await screen.findByText('A file is lost.')).toBeOnTheScreen();
  });

  it('says that exports need a connection while offline', async () => {
    await openDocuments();
    await act(async () => setConnection(false));
    expect(screen.queryByRole('button', { name: /^PDF/ })).not.toBeOnTheScreen();
    expect(screen.getAllByText('Needs a connection')).toHaveLength(3);
  });

  it('offers the coordinator no archive of another partner', async () => {
    await openDocuments({ organisation: PARTNER_ORGANISATION });
    expect(await screen.findByRole('button', { name: /^PDF/ })).toBeOnTheScreen();
    expect(screen.queryByText('Audit archive')).not.toBeOnTheScreen();
  });

  it('asks for the version that is shown when it is superseded', async () => {
    await openDocuments({ isLocked: true, isSuperseded: true, submissionNumber: 1 });
    await pressButton(/^Spreadsheet/);
    expect(fakeServer.listRequests('get', STATEMENT_DOCUMENT_PATH)).toMatchObject([
      { query: { submission: '1' } },
    ]);
  });

  it('copies a figure without its currency sign or separators', async () => {
    await openDocuments();
    await pressButton('Copy Personnel costs, €186,450.00');
    expect(fakeServices.copyText).toHaveBeenCalledWith('186450.00');
  });
});

describe("a period report's documents", () => {
  it('shares the consolidated spreadsheet', async () => {
    await openDocuments({}, 'period-report');
    await pressButton(/^Spreadsheet/);
    expect(listSharedFileNames()).toEqual(['Period report GRIDX P1.xlsx']);
  });
});

describe('time declaration', () => {
  it("opens from the timesheet, for that month's year", async () => {
    const user = createAdministrator();
    const project = createProject(user, { startDate: '2026-01-01' });
    createWorkPackage(project);
    await renderApp({ user, link: `timesheet?projectId=${project.id}&month=2026-03` });
    await pressButton(/^Time declaration 2026/);
    expect(await screen.findByText(/^Time declaration GRIDX 2026 .+\.pdf$/)).toBeOnTheScreen();
  });
});
