import { describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  deactivateMember,
} from '../../../test/factories/accounts';
import {
  createPartnerAdministrator,
  createProject,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';

const MINIMAL_INPUT = { acronym: 'GRIDX', grantNumber: '101234567', durationMonths: 36 };

describe('creating a project', () => {
  it('defaults to the first of this month and periods of 18 months', async () => {
    const { client } = await createAdministrator();
    const response = await client.post('/projects').send(MINIMAL_INPUT);
    expect(response.body).toMatchObject({
      startDate: '2026-10-01',
      endDate: '2029-09-30',
      periodEndMonths: [18, 36],
    });
  });

  it('makes a report due 60 days after its period', async () => {
    const project = await createProject(await createAdministrator(), { startDate: '2022-09-01' });
    expect(project.periods[0]).toMatchObject({ endDate: '2023-08-31', dueDate: '2023-10-30' });
  });

  it.each([
    ['grantNumber', '12345678', '9 digits'],
    ['durationMonths', 85, '1 to 84'],
    ['periodEndMonths', [12, 24], 'month 36'],
    ['acronym', 'A'.repeat(21), '20 characters'],
    ['acronym', 'GRID\0X', 'invisible character'],
    ['startDate', '2026-02-30', 'valid date'],
    ['startDate', '0000-01-01', '2000 to 2099'],
  ])('rejects %s=%j at its field', async (fieldName, value, expectedMessage) => {
    const { client } = await createAdministrator();
    const response = await client.post('/projects').send({ ...MINIMAL_INPUT, [fieldName]: value });
    expect(response.body.fieldErrors[fieldName]).toMatch(expectedMessage);
  });

  it('is forbidden to staff', async () => {
    const { client } = await createMember(await createAdministrator());
    expect((await client.post('/projects').send(MINIMAL_INPUT)).status).toBe(403);
  });
});

describe('reading projects', () => {
  it("derives each user's role", async () => {
    const { coordinator, project } = await setUpProject();
    const partnerAdministrator = await createPartnerAdministrator(project);
    const staffMember = await createStaffMember(project, partnerAdministrator);
    const responses = await Promise.all(
      [coordinator, partnerAdministrator, staffMember].map(({ client }) => client.get('/projects')),
    );
    expect(responses.map((response) => response.body.items[0].role)).toEqual([
      'coordinator',
      'partnerAdmin',
      'staff',
    ]);
  });

  it('hides a project from a colleague who is not assigned to it', async () => {
    const { coordinator } = await setUpProject();
    const { client } = await createMember(coordinator);
    expect((await client.get('/projects')).body.items).toEqual([]);
  });

  it.each(['', '/periods'])('forbids /projects/{id}%s to an outsider', async (suffix) => {
    const { project } = await setUpProject();
    const { client } = await createAdministrator();
    expect((await client.get(`/projects/${project.id}${suffix}`)).status).toBe(403);
  });

  it("ends a deactivated member's access at once", async () => {
    const { coordinator, project } = await setUpProject();
    const staffMember = await createStaffMember(project, coordinator);
    await deactivateMember(staffMember);
    expect((await staffMember.client.get(`/projects/${project.id}`)).status).toBe(403);
  });
});
