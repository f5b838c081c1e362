import { describe, expect, it } from 'vitest';
import { downloadFile, readPdfText } from '../../../test/factories/documents';
import {
  createPartnerAdministrator,
  createStaffMember,
  createWorkPackage,
  lockPeriod,
} from '../../../test/factories/projects';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createEntries,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import type { TestMember } from '../../../test/factories/accounts';
import { setAnnualCost } from '../../../test/factories/costs';
import type { Project } from '../projects/schemas';

function getDeclarationPath(project: Project, person: TestMember, year = 2026): string {
  return `/projects/${project.id}/time-declarations/${person.id}/${year}`;
}

async function readDeclaration(project: Project, person: TestMember, year?: number) {
  return readPdfText(await downloadFile(person, getDeclarationPath(project, person, year)));
}

describe('time declaration', () => {
  it('names the project, the organisation and the person', async () => {
    const { project, member } = await setUpTimesheet();
    expect(await readDeclaration(project, member)).toContain(
      'Project GRIDX Grant agreement 101234567 Organisation Nordvik AB Person Jonas Weber Dates 1 Jan 2026 to 31 Dec 2026',
    );
  });

  it('shows a month’s hours by work package with both signatures', async () => {
    const setup = await setUpTimesheet();
    const { project, member } = setup;
    const secondPackage = await createWorkPackage(project, { number: 2 });
    const entries = [...setup.entries, ...createEntries(secondPackage, '2026-03-20', 4)];
    await createApprovedTimesheet({ ...setup, entries });
    expect(await readDeclaration(project, member)).toContain(
      'March 2026 20.00 2.50 WP1: 16, WP2: 4 Jonas Weber 12 Oct 2026, 09:00 UTC Marta Lind 12 Oct 2026, 09:00 UTC',
    );
  });

  it('shows a draft month as unsigned and outside the approved total', async () => {
    const setup = await setUpTimesheet();
    await createDraftTimesheet(setup);
    const text = await readDeclaration(setup.project, setup.member);
    expect(text).toContain('March 2026 16.00 2.00 WP1: 16 Not signed Not approved');
    expect(text).toContain('Total 16.00 2.00 of which approved 0.00 0.00');
  });

  it('splits a month across New Year between two declarations', async () => {
    const setup = await setUpTimesheet({ startDate: '2026-01-15' });
    const entries = createEntries(setup.workPackage, '2026-12-30', 20);
    await createApprovedTimesheet({ ...setup, entries });
    expect(await readDeclaration(setup.project, setup.member, 2026)).toContain(
      '15 Dec to 31 Dec 16.00',
    );
    expect(await readDeclaration(setup.project, setup.member, 2027)).toContain(
      '1 Jan to 14 Jan 4.00',
    );
  });

  it.each(['Łucja Żółć-Gęślą', 'Ελένη Παπαδοπούλου', 'Йордан Щерев'])(
    'renders the name %s',
    async (displayName) => {
      const { project, coordinator } = await setUpTimesheet();
      const person = await createStaffMember(project, coordinator, { displayName });
      expect(await readDeclaration(project, person)).toContain(`Person ${displayName}`);
    },
  );

  it('is a draft while one of the year’s periods is open', async () => {
    const { project, member } = await setUpTimesheet({ periodEndMonths: [6, 36] });
    await lockPeriod(project);
    expect(await readDeclaration(project, member)).toContain(
      'DRAFT Period 2 has not been submitted',
    );
  });

  it('is final once the year’s periods are submitted', async () => {
    const { project, member } = await setUpTimesheet();
    await lockPeriod(project);
    expect(await readDeclaration(project, member)).not.toContain('DRAFT');
  });

  it('shows a supervisor no pay', async () => {
    const setup = await setUpTimesheet();
    const { project, coordinator, member } = setup;
    await setAnnualCost(coordinator, member);
    await createApprovedTimesheet(setup);
    const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
    const text = await readPdfText(
      await downloadFile(supervisor, getDeclarationPath(project, member)),
    );
    expect(text).not.toContain('€');
  });

  it('refuses a colleague who is no approver', async () => {
    const { project, coordinator, member } = await setUpTimesheet();
    const colleague = await createStaffMember(project, coordinator);
    await colleague.client.get(getDeclarationPath(project, member)).expect(403);
  });

  it('does not give the coordinator another organisation’s declaration', async () => {
    const { project, coordinator } = await setUpTimesheet();
    const partner = await createPartnerAdministrator(project);
    await coordinator.client.get(getDeclarationPath(project, partner)).expect(404);
  });

  it('refuses a year outside the project', async () => {
    const { project, member } = await setUpTimesheet();
    const response = await member.client.get(getDeclarationPath(project, member, 2031)).expect(422);
    expect(response.body).toMatchObject({ code: 'YEAR_OUTSIDE_PROJECT' });
  });
});
