import type { DemoPeople, DemoPerson } from './organisations';
import type { DemoProject, DemoProjects } from './projects';

const PARTNER_PATH = '/projects/{projectId}/partners/{orgId}';

function setPic(project: DemoProject, { orgId, sendApiRequest }: DemoPerson, pic: string) {
  return sendApiRequest('patch', PARTNER_PATH, {
    path: { projectId: project.id, orgId },
    body: { pic },
  });
}

/** The PICs are invented. Brenholt Tech is a company that is funded at 70%. */
export async function createPartnerDetails(people: DemoPeople, { gridx, heatloop }: DemoProjects) {
  const { marta, tiago, piet, tereza, eleni } = people;
  await Promise.all([
    setPic(gridx, marta, '100200301'),
    setPic(gridx, tiago, '100200302'),
    setPic(gridx, piet, '100200303'),
    setPic(gridx, tereza, '100200304'),
    setPic(gridx, eleni, '100200305'),
    setPic(heatloop, marta, '100200301'),
    setPic(heatloop, piet, '100200303'),
  ]);
  await marta.sendApiRequest('patch', PARTNER_PATH, {
    path: { projectId: gridx.id, orgId: piet.orgId },
    body: { fundingRate: '0.70' },
  });
}

/** Amara works half time. Everybody else has no contract on record, and so counts as full time. */
export function createEmployments({ marta, amara }: DemoPeople) {
  return marta.sendApiRequest('put', '/organisations/{orgId}/employments/{userId}', {
    path: { orgId: amara.orgId, userId: amara.id },
    body: { items: [{ startDate: '2019-09-01', workingTimeFactor: '0.5' }] },
  });
}
