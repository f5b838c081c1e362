import { describe, expect, it } from 'vitest';
import type { TestMember } from '../../../test/factories/accounts';
import {
  assignMember,
  createProject,
  createWorkPackage,
  setUpProject,
} from '../../../test/factories/projects';
import {
  createDraftTimesheet,
  createEntries,
  recordDays,
  sendTimesheet,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { pool } from '../../../test/testServer';

/** Another project of the same organisation, with `member` assigned. */
async function createOtherProject(
  { coordinator, member }: { coordinator: TestMember; member: TestMember },
  startDate = '2026-01-01',
) {
  const project = await createProject(coordinator, { startDate });
  await assignMember(project, member);
  return { project, member, workPackage: await createWorkPackage(project) };
}

async function setUpPersonAt214Days() {
  const setup = await setUpTimesheet();
  await recordDays(await createOtherProject(setup), 214);
  return setup;
}

describe('the annual day cap', () => {
  it('rejects 16 hours at 214 days, naming the cap and what is left', async () => {
    const response = await sendTimesheet(await setUpPersonAt214Days()).expect(422);

    expect(response.body).toMatchObject({
      code: 'DAY_CAP_EXCEEDED',
      message:
        'The 215-day cap for 2026 is exceeded. You have 1 day (8 hours) left, counting all your projects.',
    });
  });

  it('accepts hours that reach the cap exactly', async () => {
    const setup = await setUpPersonAt214Days();
    const entries = createEntries(setup.workPackage, '2026-12-01', 8);

    const draft = await createDraftTimesheet({ ...setup, entries });

    expect(draft.years).toEqual([
      {
        year: 2026,
        dayCap: '215',
        usedDays: '215',
        otherDays: '214',
        dayLengths: [{ startDate: '2026-01-01', endDate: '2026-12-31', hoursPerDay: '8' }],
      },
    ]);
  });

  it('counts each entry of a month that spans two years in its own year', async () => {
    const setup = await setUpPersonAt214Days();
    const midMonth = await createOtherProject(setup, '2026-03-15');
    const entries = createEntries(midMonth.workPackage, '2026-12-31', 40);

    const draft = await createDraftTimesheet({ ...midMonth, entries });

    expect(draft.years).toMatchObject([{ usedDays: '215' }, { usedDays: '4' }]);
  });

  it("counts the January hours of another project's December month", async () => {
    const setup = await setUpTimesheet();
    const midMonth = await createOtherProject(setup, '2025-03-15');
    const januaryEntries = createEntries(midMonth.workPackage, '2026-01-05', 8);
    await createDraftTimesheet({ ...midMonth, month: '2025-12', entries: januaryEntries });

    const draft = await createDraftTimesheet({ ...setup, month: '2026-12', entries: [] });

    expect(draft.years).toMatchObject([{ year: 2026, usedDays: '1' }]);
  });

  it('accepts an edit that lowers a total which is above the cap', async () => {
    const setup = await setUpTimesheet();
    await createDraftTimesheet(setup);
    const [january] = await recordDays(await createOtherProject(setup), 200);
    await pool.query('UPDATE timesheet_totals SET hours = 999 WHERE timesheet_id = $1', [
      january?.id,
    ]);

    await sendTimesheet({ ...setup, entries: setup.entries.slice(1) }, 1).expect(200);
  });

  it('holds under 50 concurrent saves', async () => {
    const setup = await setUpTimesheet();
    await recordDays(setup, 205);
    const projects = await Promise.all(Array.from({ length: 10 }, () => createOtherProject(setup)));
    const saves = projects.flatMap((other) =>
      ['05', '06', '07', '08', '09'].map((month) => ({
        ...other,
        entries: createEntries(other.workPackage, `2026-${month}-01`, 2),
      })),
    );

    const responses = await Promise.all(saves.map((save) => sendTimesheet(save)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(40);
    expect(responses.filter(({ status }) => status === 422)).toHaveLength(10);
  });
});

describe('the daily limit', () => {
  it('counts the hours of a project whose months start on another day', async () => {
    const setup = await setUpTimesheet();
    const midMonth = await createOtherProject(setup, '2026-01-20');
    const entries = createEntries(midMonth.workPackage, '2026-03-16', 20, 20);
    await createDraftTimesheet({ ...midMonth, month: '2026-02', entries });

    const response = await sendTimesheet(setup).expect(422);

    expect(response.body).toMatchObject({
      code: 'DAILY_LIMIT_EXCEEDED',
      message:
        'The 24-hour limit for 16 Mar 2026 is exceeded. You have 4 hours left that day, counting all your projects.',
    });
  });

  it('rejects a single entry above 24 hours', async () => {
    const setup = await setUpTimesheet();
    const entries = createEntries(setup.workPackage, '2026-03-16', 100, 100);

    const response = await sendTimesheet({ ...setup, entries }).expect(422);

    expect(response.body).toMatchObject({ code: 'DAILY_LIMIT_EXCEEDED' });
  });

  it('holds under concurrent saves', async () => {
    const setup = await setUpTimesheet();
    const projects = await Promise.all(Array.from({ length: 8 }, () => createOtherProject(setup)));

    const responses = await Promise.all(
      projects.map((other) =>
        sendTimesheet({ ...other, entries: createEntries(other.workPackage, '2026-03-16', 8) }),
      ),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
  });

  it("reports the month's hours in other projects by date", async () => {
    const setup = await setUpTimesheet();
    const midMonth = await createOtherProject(setup, '2026-01-20');
    const entries = createEntries(midMonth.workPackage, '2026-03-31', 16);
    await createDraftTimesheet({ ...midMonth, entries });

    const draft = await createDraftTimesheet(setup);

    expect(draft.otherHoursByDate).toEqual({ '2026-03-31': '8' });
  });
});

describe('work packages', () => {
  it("rejects hours outside the work package's months", async () => {
    const setup = await setUpTimesheet();
    const workPackage = await createWorkPackage(setup.project, { number: 2, startMonth: 4 });
    const entries = createEntries(workPackage, '2026-03-31', 8);

    const response = await sendTimesheet({ ...setup, entries }).expect(422);

    expect(response.body).toMatchObject({
      message: 'WP2 runs from month 4 to month 36, so it takes no hours in month 3.',
    });
  });

  it("rejects another project's work package", async () => {
    const setup = await setUpTimesheet();
    const { workPackage } = await setUpProject();
    const entries = createEntries(workPackage, '2026-03-16', 8);

    const response = await sendTimesheet({ ...setup, entries }).expect(422);

    expect(response.body).toMatchObject({ code: 'UNKNOWN_WORK_PACKAGE' });
  });
});
