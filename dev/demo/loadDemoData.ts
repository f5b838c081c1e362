import type { ApiAccount } from '../stack/apiAccount';
import type { Backend } from '../stack/backend';
import { createBudgets } from './budgets';
import { createCosts } from './costs';
import { createDeliverables } from './deliverables';
import { createEmployments, createPartnerDetails } from './grantDetails';
import type { DemoLoginName } from './logins';
import { createPeople } from './organisations';
import { createProjects } from './projects';
import { createReports } from './reports';
import { createSupportRequests } from './support';
import { createTimesheets } from './timesheets';
import { createTrips } from './trips';

/** Creates the demo consortium through the API, and returns the accounts of DEMO_LOGINS. */
export async function loadDemoData(backend: Backend): Promise<Record<DemoLoginName, ApiAccount>> {
  const people = await createPeople(backend);
  const projects = await createProjects(people);
  await createDeliverables(projects.gridx);
  await createPartnerDetails(people, projects);
  await createEmployments(people);
  await createBudgets(people, projects);
  await createCosts(people, projects);
  await createTimesheets(people, projects);
  await createTrips(backend, people, projects);
  await createReports(people, projects);
  const supportAgent = await createSupportRequests(backend, people);
  return {
    coordinator: people.marta,
    partnerAdministrator: people.tiago,
    supervisor: people.amara,
    staff: people.jonas,
    staffAtDayCap: people.elin,
    supportAgent,
  };
}
