import { describe, expect, it } from 'vitest';
import { countQueries } from '../../../../test/countQueries';
import { createAdministrator, createMember } from '../../../../test/factories/accounts';
import {
  createCsv,
  createWorkbook,
  downloadTemplate,
  getHoursImportPath,
  getPreview,
  importFile,
  listProblems,
  sendConfirmation,
  sendPreview,
} from '../../../../test/factories/imports';
import {
  createPartnerAdministrator,
  createStaffMember,
  createWorkPackage,
  lockPeriod,
} from '../../../../test/factories/projects';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createSubmittedTimesheet,
  getTimesheetPath,
  recordDays,
  sendTimesheet,
  setUpTimesheet,
} from '../../../../test/factories/timesheets';
import { pool } from '../../../../test/testServer';
import type { TimesheetMonth } from '../../timesheets/schemas';

const HEADER = 'Date,Work package,Hours';

/** Jonas Weber with his own file. `entries` are 8 hours on 16 and 17 March 2026, not yet saved. */
async function setUpOwnHours(...rows: string[]) {
  const setup = await setUpTimesheet();
  const path = getHoursImportPath(setup.project);
  return { ...setup, actor: setup.member, path, file: createCsv(HEADER, ...rows) };
}

async function setUpTeamHours(...rows: string[]) {
  const setup = await setUpTimesheet();
  const path = getHoursImportPath(setup.project, 'team');
  return { ...setup, actor: setup.coordinator, path, file: createCsv(`Name,${HEADER}`, ...rows) };
}

type Setup = Awaited<ReturnType<typeof setUpOwnHours>>;

async function getMonth({ project, member }: Setup, month = '2026-03') {
  const response = await member.client.get(getTimesheetPath(project.id, member.id, month));
  return response.body as TimesheetMonth;
}

async function listHours(setup: Setup, month?: string): Promise<string[]> {
  return (await getMonth(setup, month)).entries.map(({ date, hours }) => `${date} ${hours}`);
}

describe('importing hours', () => {
  it('makes a draft for the person when an administrator imports', async () => {
    const setup = await setUpTeamHours('Jonas Weber,2026-03-02,WP1,7:30');

    await importFile(setup);

    expect(await getMonth(setup)).toMatchObject({
      status: 'draft',
      totalHours: '7.5',
      submittedAt: null,
    });
  });

  it('adds up a day’s rows before it rounds', async () => {
    const setup = await setUpOwnHours(
      '2026-03-02,1,0:20',
      '2026-03-02,wp 01,0:20',
      '2026-03-02,management,0:20',
    );

    await importFile(setup);

    expect(await listHours(setup)).toEqual(['2026-03-02 1']);
  });

  it('replaces the days in the file and keeps the others', async () => {
    const setup = await setUpOwnHours('2026-03-17,WP1,3');
    await createDraftTimesheet(setup);

    await importFile(setup);

    expect(await listHours(setup)).toEqual(['2026-03-16 8', '2026-03-17 3']);
  });

  it('previews each day as added, replaced or unchanged', async () => {
    const setup = await setUpOwnHours('2026-03-16,WP1,8', '2026-03-17,WP1,3', '2026-03-18,WP1,4');
    await createDraftTimesheet(setup);

    expect((await getPreview(setup)).changes).toMatchObject([
      { action: 'unchanged', startDate: '2026-03-16' },
      { action: 'replaced', description: 'WP1 3 h', replacedDescription: 'WP1 8 h' },
      { action: 'added', value: '4' },
    ]);
  });

  it('counts the hours in the year’s used days', async () => {
    const setup = await setUpOwnHours('2026-03-17,WP1,4', '2026-04-01,WP1,8');
    await createDraftTimesheet(setup);

    await importFile(setup);

    expect((await getMonth(setup, '2026-06')).years).toMatchObject([{ usedDays: '2.5' }]);
  });

  it('follows project months that start mid-month', async () => {
    const setup = await setUpTimesheet({ startDate: '2026-01-15' });
    const file = createCsv(HEADER, '2026-03-02,WP1,4');
    const options = {
      ...setup,
      actor: setup.member,
      path: getHoursImportPath(setup.project),
      file,
    };

    await importFile(options);

    expect(await listHours(options, '2026-02')).toEqual(['2026-03-02 4']);
  });

  it('leaves the version alone when the same file is imported again', async () => {
    const setup = await setUpOwnHours('2026-03-02,WP1,7.5');
    await importFile(setup);

    await importFile(setup);

    expect(await getMonth(setup)).toMatchObject({ version: 1 });
  });

  it('makes a phone’s older draft conflict', async () => {
    const setup = await setUpOwnHours('2026-03-02,WP1,7.5');
    const { version } = await createDraftTimesheet(setup);

    await importFile(setup);

    await sendTimesheet(setup, version).expect(409);
  });

  it('continues the version of a month that was deleted', async () => {
    const setup = await setUpOwnHours('2026-03-02,WP1,7.5');
    await createDraftTimesheet(setup);
    const timesheetPath = getTimesheetPath(setup.project.id, setup.member.id, '2026-03');
    await setup.member.client.delete(timesheetPath).query({ version: 1 }).expect(200);

    await importFile(setup);

    expect(await getMonth(setup)).toMatchObject({ version: 3 });
  });

  it('records who imported in the audit log', async () => {
    const setup = await setUpTeamHours('Jonas Weber,2026-03-02,WP1,4');

    await importFile(setup);

    const { rows } = await pool.query(
      'SELECT actor_id, action, new_values FROM audit_events WHERE entity_id = $1',
      [`${setup.project.id}/${setup.member.id}/2026-03`],
    );
    expect(rows).toMatchObject([
      { actor_id: setup.actor.id, action: 'created', new_values: { entries: [{ hours: '4' }] } },
    ]);
  });

  it('runs the same number of queries for one month and for twelve', async () => {
    async function countImportQueries(monthCount: number) {
      const rows = Array.from({ length: monthCount }, (_, index) => `2026-${index + 1}-02,WP1,4`);
      const setup = await setUpOwnHours(...rows);
      return countQueries(() => importFile(setup));
    }

    expect(await countImportQueries(12)).toBe(await countImportQueries(1));
  });
});

describe('time trackers’ exports', () => {
  it.each([
    [
      'Toggl',
      'User,Client,Project,Task,Description,Billable,Start date,Start time,End date,End time,Duration,Tags',
      'Jonas Weber,,GRIDX,,Total rewrite,No,2026-03-16,09:00:00,2026-03-16,16:30:00,07:30:00,"lab, WP1"',
    ],
    [
      'Clockify',
      'Project,Client,Description,Task,User,Tags,Start Date,End Date,Duration (h),Duration (decimal)',
      'GRIDX,,,WP1 Management,Jonas Weber,,03/16/2026,03/16/2026,07:30:00,7.50',
    ],
    [
      'Harvest',
      'Date,Client,Project,Project Code,Task,Notes,Hours,Hours Rounded,First Name,Last Name',
      '2026-03-16,EU,WP1,,Research,,7.5,8,Jonas,Weber',
    ],
  ])('reads %s', async (_tracker, header, row) => {
    const preview = await getPreview({ ...(await setUpTeamHours()), file: createCsv(header, row) });

    expect(preview.changes).toMatchObject([{ startDate: '2026-03-16', description: 'WP1 7.5 h' }]);
  });

  it('reads a workbook’s date and time cells', async () => {
    const duration = { value: 0.3125, format: '[h]:mm' };
    const file = await createWorkbook([HEADER.split(','), [new Date('2026-03-02'), 1, duration]]);

    const { changes } = await getPreview({ ...(await setUpOwnHours()), file });

    expect(changes).toMatchObject([{ startDate: '2026-03-02', value: '7.5' }]);
  });

  it.each(['HEATLOOP,WP1', 'HEATLOOP WP1,'])(
    'leaves out another project’s row: %s',
    async (cells) => {
      const file = createCsv('Date,Project,Task,Hours', `2026-03-02,${cells},4`);

      expect(await getPreview({ ...(await setUpOwnHours()), file })).toMatchObject({
        changes: [],
        skippedRows: { items: [{ rowNumbers: [2] }] },
      });
    },
  );

  it('asks about an ambiguous date', async () => {
    const response = await sendPreview(await setUpOwnHours('02/03/2026,WP1,4')).expect(200);

    expect(response.body).toMatchObject({ type: 'dateOrderQuestion', text: '02/03/2026' });
  });

  it('uses the answer about the date order', async () => {
    const setup = await setUpOwnHours('02/03/2026,WP1,4');

    await importFile({ ...setup, dateOrder: 'monthFirst' });

    expect(await listHours(setup, '2026-02')).toEqual(['2026-02-03 4']);
  });

  it.each(['csv', 'xlsx'] as const)(
    'takes the unfilled %s template without problems',
    async (format) => {
      const setup = await setUpTeamHours();
      const file = await downloadTemplate(setup.actor, setup.path, format);

      expect(await getPreview({ ...setup, file })).toMatchObject({
        changes: [],
        problems: { rowCount: 0 },
      });
    },
  );
});

describe('the limits on imported hours', () => {
  it.each([
    [
      'a date outside the project',
      '2025-12-31,WP1,4',
      'Date',
      '31 Dec 2025 is outside the project',
    ],
    [
      'an unknown work package',
      '2026-03-02,WP9,4',
      'Work package',
      'is not a work package of GRIDX',
    ],
    ['two work packages', '2026-03-02,WP1/WP2,4', 'Work package', 'more than one work package'],
    [
      'hours outside a work package’s months',
      '2026-03-02,WP2,4',
      'Work package',
      'WP2 runs from month 6',
    ],
    [
      'rows that add up to over 24 hours',
      '2026-03-02,WP1,13\n2026-03-02,WP1,12',
      'Hours',
      '24-hour limit',
    ],
  ])('report %s', async (_description, rows, column, message) => {
    const setup = await setUpOwnHours(rows);
    await createWorkPackage(setup.project, { number: 2, startMonth: 6 });

    expect(await listProblems(setup)).toMatchObject([
      { column, message: expect.stringContaining(message) as string },
    ]);
  });

  it('count the file’s months together against the day cap', async () => {
    const setup = await setUpOwnHours('2026-05-04,WP1,8', '2026-06-01,WP1,8');
    await recordDays(setup, 214);

    expect(await listProblems(setup)).toMatchObject([
      { rowNumbers: [3], message: expect.stringContaining('The 215-day cap for 2026') as string },
    ]);
  });

  it('let hours move between months at the day cap', async () => {
    const setup = await setUpOwnHours('2026-12-01,WP1,8', '2026-01-01,WP1,16');
    await recordDays(setup, 215);

    expect(await listProblems(setup)).toEqual([]);
  });

  it.each([
    ['submitted', createSubmittedTimesheet],
    ['approved', createApprovedTimesheet],
    ['locked', (setup: Setup) => createDraftTimesheet(setup).then(() => lockPeriod(setup.project))],
  ])('never change a month that is %s', async (_status, closeMonth) => {
    const setup = await setUpOwnHours('2026-03-16,WP1,2');
    await closeMonth(setup);

    await sendConfirmation(setup, (await getPreview(setup)).previewHash).expect(422);

    expect(await listHours(setup)).toEqual(['2026-03-16 8', '2026-03-17 8']);
  });

  it('accept a submitted month’s own hours as unchanged', async () => {
    const setup = await setUpOwnHours('2026-03-16,WP1,8', '2026-04-01,WP1,8');
    await createSubmittedTimesheet(setup);

    expect(await importFile(setup)).toMatchObject({ unchangedCount: 1, addedCount: 1 });
  });

  it('refuse a confirmation after the draft has changed', async () => {
    const setup = await setUpOwnHours('2026-03-16,WP1,2');
    const { previewHash } = await getPreview(setup);
    await createDraftTimesheet(setup);

    await sendConfirmation(setup, previewHash).expect(409);
  });

  it('let only one of two simultaneous imports take the last day', async () => {
    const setup = await setUpOwnHours('2026-05-04,WP1,8');
    await recordDays(setup, 214);
    const imports = [setup, { ...setup, file: createCsv(HEADER, '2026-06-01,WP1,8') }];
    const previews = await Promise.all(imports.map(getPreview));

    const responses = await Promise.all(
      imports.map((options, index) =>
        sendConfirmation(options, previews[index]?.previewHash ?? ''),
      ),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 422]);
  });
});

describe('access to the hours import', () => {
  it('does not let a supervisor import for the team', async () => {
    const setup = await setUpTeamHours('Jonas Weber,2026-03-02,WP1,4');
    const actor = await createStaffMember(setup.project, setup.actor, { canApprove: true });

    await sendPreview({ ...setup, actor }).expect(403);
    await sendConfirmation({ ...setup, actor }, '').expect(403);
    await actor.client.get(`${setup.path}/template?format=csv`).expect(403);
  });

  it('refuses someone outside the project', async () => {
    const setup = await setUpOwnHours('2026-03-02,WP1,4');

    await sendPreview({ ...setup, actor: await createAdministrator() }).expect(403);
  });

  it('does not take a colleague’s rows as one’s own', async () => {
    const file = createCsv(`Name,${HEADER}`, 'Marta Lind,2026-03-02,WP1,4');

    expect(await listProblems({ ...(await setUpOwnHours()), file })).toMatchObject([
      { column: 'Name' },
    ]);
  });

  it('reaches neither another partner’s staff nor unassigned colleagues', async () => {
    const setup = await setUpTeamHours('Piet Smit,2026-03-02,WP1,4', 'Ada King,2026-03-02,WP1,4');
    await createPartnerAdministrator(setup.project);
    await createMember(setup.actor, { displayName: 'Ada King' });

    expect(await getPreview(setup)).toMatchObject({ changes: [], problems: { rowCount: 2 } });
  });
});
