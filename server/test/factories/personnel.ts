import type { PersonnelCostEntry } from '@consorta/domain/personnelCostEntries';
import type { EmploymentsInput, PersonnelYear } from '../../src/modules/personnel/schemas';
import type { TestMember } from './accounts';

export const HALF_TIME = { startDate: '2020-01-01', workingTimeFactor: '0.5' };

export function getEmploymentsPath({ orgId, id }: TestMember): string {
  return `/organisations/${orgId}/employments/${id}`;
}

export function getPersonnelYearPath({ orgId, id }: TestMember, year = 2026): string {
  return `/organisations/${orgId}/personnel-years/${id}/${year}`;
}

export async function setEmployments(
  administrator: TestMember,
  person: TestMember,
  input: EmploymentsInput,
): Promise<void> {
  await administrator.client.put(getEmploymentsPath(person)).send(input).expect(200);
}

export async function setCostEntries(
  administrator: TestMember,
  person: TestMember,
  items: PersonnelCostEntry[],
  year = 2026,
): Promise<PersonnelYear> {
  const path = `${getPersonnelYearPath(person, year)}/cost-entries`;
  const response = await administrator.client.put(path).send({ items }).expect(200);
  return response.body as PersonnelYear;
}

export async function setOutsideDays(administrator: TestMember, person: TestMember, days: string) {
  const path = `${getPersonnelYearPath(person)}/outside-days`;
  await administrator.client.put(path).send({ days }).expect(200);
}

export async function getPersonnelYear(
  viewer: TestMember,
  person: TestMember,
): Promise<PersonnelYear> {
  const response = await viewer.client.get(getPersonnelYearPath(person)).expect(200);
  return response.body as PersonnelYear;
}
