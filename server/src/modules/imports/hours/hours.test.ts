import { describe, expect, it } from 'vitest';
import { countQueries } from '../../../../test/countQueries';
import { createAdministrator, createMember } from '../../../../test/factories/accounts';
import {
  getTimesheetMonth,
  HOURS_HEADER,
  listHours,
  setUpOwnHours,
  setUpTeamHours,
} from '../../../../test/factories/hoursImports';
import {
  createCsv,
  getHoursImportPath,
  getPreview,
  importFile,
  listProblems,
  sendConfirmation,
  sendPreview,
} from '../../../../test/factories/imports';
import { createPartnerAdministrator, createStaffMember } from '../../../../test/factories/projects';
import {
  createDraftTimesheet,
  getTimesheetPath,
  sendTimesheet,
  setUpTimesheet,
} from '../../../../test/factories/timesheets';
import { pool } from '../../../../test/testServer';

describe('importing hours', () => {
  it('makes a draft for the person when an administrator imports', async () => {
    const setup = await setUpTeamHours('Jonas Weber,2026-03-02,WP1,7:30');

    await importFile(setup);

    expect(await getTimesheetMonth(setup)).toMatchObject({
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

    expect((await getTimesheetMonth(setup, '2026-06')).years).toMatchObject([{ usedDays: '2.5' }]);
  });

  it('follows project months that start mid-month', async () => {
    const setup = await setUpTimesheet({ startDate: '2026-01-15' });
    const file = createCsv(HOURS_HEADER, '2026-03-02,WP1,4');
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

    expect(await getTimesheetMonth(setup)).toMatchObject({ version: 1 });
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

    expect(await getTimesheetMonth(setup)).toMatchObject({ version: 3 });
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
    const file = createCsv(`Name,${HOURS_HEADER}`, 'Marta Lind,2026-03-02,WP1,4');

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
