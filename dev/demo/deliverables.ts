import { getNumberedItem, type DemoProject } from './projects';

const DELIVERABLES = [
  { number: 'D1.1', title: 'Data plan', type: 'DMP', dueMonth: 6, isSubmitted: true },
  { number: 'D2.1', title: 'Baseline model', type: 'DATA', dueMonth: 10, isSubmitted: true },
  { number: 'D3.1', title: 'Pilot site survey', type: 'R', dueMonth: 12, isSubmitted: false },
  { number: 'D2.2', title: 'Validated grid model', type: 'DEM', dueMonth: 22, isSubmitted: false },
  { number: 'D4.1', title: 'Storage controller', type: 'DEM', dueMonth: 28, isSubmitted: false },
  { number: 'D6.1', title: 'Replication guide', type: 'DEC', dueMonth: 35, isSubmitted: false },
] as const;

export async function createDeliverables({ id, coordinator, workPackages }: DemoProject) {
  const path = { projectId: id };
  for (const { isSubmitted, ...details } of DELIVERABLES) {
    // D2.1 belongs to work package 2.
    const workPackage = getNumberedItem(workPackages, Number(details.number[1]));
    const deliverable = await coordinator.sendApiRequest(
      'post',
      '/projects/{projectId}/deliverables',
      {
        path,
        body: {
          ...details,
          kind: 'deliverable',
          disseminationLevel: 'PU',
          workPackageId: workPackage.id,
          leadOrgId: workPackage.leadOrgId,
        },
      },
    );
    if (isSubmitted) {
      await coordinator.sendApiRequest(
        'put',
        '/projects/{projectId}/deliverables/{deliverableId}/status',
        {
          path: { ...path, deliverableId: deliverable.id },
          body: {
            status: 'submitted',
            submissionDate: deliverable.dueDate,
            version: deliverable.version,
          },
        },
      );
    }
  }
  await coordinator.sendApiRequest('post', '/projects/{projectId}/deliverables', {
    path,
    body: {
      kind: 'milestone',
      number: 'MS1',
      title: 'First island connected',
      dueMonth: 18,
      leadOrgId: coordinator.orgId,
    },
  });
}
