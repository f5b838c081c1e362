import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Schema } from '../../src/lib/apiContract';
import { toCalendarDate } from '../../src/lib/calendar';
import type { DemoPeople, DemoPerson } from './organisations';

export type DemoProject = Schema<'Project'> & {
  coordinator: DemoPerson;
  /** The number of the project month that contains today. */
  currentMonth: number;
  workPackages: Schema<'WorkPackage'>[];
};

interface ProjectDetails {
  input: Schema<'ProjectInput'>;
  currentMonth: number;
  coordinator: DemoPerson;
  partnerAdministrators: DemoPerson[];
  staff: { person: DemoPerson; canApprove: boolean }[];
  workPackages: [title: string, lead: DemoPerson, startMonth: number, endMonth: number][];
}

/** Indexes from 1, as months, periods and work packages are numbered. */
export function getNumberedItem<Item>(items: readonly Item[], number: number): Item {
  const item = items[number - 1];
  if (item === undefined) {
    throw new RangeError(`No such item: number=${number}, itemCount=${items.length}`);
  }
  return item;
}

async function createProject(details: ProjectDetails): Promise<DemoProject> {
  const { coordinator, currentMonth } = details;
  const startDate = toCalendarDate(addMonths(startOfMonth(new Date()), 1 - currentMonth));
  const project = await coordinator.sendApiRequest('post', '/projects', {
    body: { ...details.input, startDate },
  });
  const path = { projectId: project.id };

  for (const administrator of details.partnerAdministrators) {
    const invite = await coordinator.sendApiRequest('post', '/projects/{projectId}/invites', {
      path,
    });
    await administrator.sendApiRequest('post', '/invites/accept', { body: { code: invite.code } });
  }
  for (const { person, canApprove } of details.staff) {
    await person.administrator?.sendApiRequest('put', '/projects/{projectId}/team/{userId}', {
      path: { ...path, userId: person.id },
      body: { canApprove },
    });
  }
  const workPackages = await Promise.all(
    details.workPackages.map(([title, lead, startMonth, endMonth], index) =>
      coordinator.sendApiRequest('post', '/projects/{projectId}/work-packages', {
        path,
        body: { number: index + 1, title, leadOrgId: lead.orgId, startMonth, endMonth },
      }),
    ),
  );
  return { ...project, coordinator, currentMonth, workPackages };
}

/** GRIDX is preparing its first report. HEATLOOP has submitted its own, which is locked. */
export async function createProjects(people: DemoPeople) {
  const { marta, jonas, amara, elin, tiago, rita, piet, tereza, eleni } = people;
  const gridx = await createProject({
    input: {
      acronym: 'GRIDX',
      title: 'Flexible grids for island communities',
      grantNumber: '101234567',
      durationMonths: 36,
      periodEndMonths: [12, 24, 36],
    },
    currentMonth: 14,
    coordinator: marta,
    partnerAdministrators: [tiago, piet, tereza, eleni],
    staff: [
      { person: jonas, canApprove: false },
      { person: amara, canApprove: true },
      { person: rita, canApprove: false },
    ],
    workPackages: [
      ['Management', marta, 1, 36],
      ['Grid models', piet, 1, 24],
      ['Island pilots', tiago, 4, 33],
      ['Storage control', tereza, 16, 30],
      ['Market design', eleni, 18, 34],
      ['Dissemination', marta, 20, 36],
    ],
  });
  const heatloop = await createProject({
    input: {
      acronym: 'HEATLOOP',
      title: 'Waste heat reuse in district networks',
      grantNumber: '101187402',
      durationMonths: 48,
    },
    // Elin's previous calendar year then lies in the project, and its December in period 2.
    currentMonth: 31,
    coordinator: piet,
    partnerAdministrators: [marta],
    staff: [{ person: elin, canApprove: false }],
    workPackages: [
      ['Coordination', piet, 1, 48],
      ['Heat exchangers', marta, 1, 40],
    ],
  });
  return { gridx, heatloop };
}

export type DemoProjects = Awaited<ReturnType<typeof createProjects>>;
