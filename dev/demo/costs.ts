import type { Schema } from '../../src/lib/apiContract';
import { addCalendarDays, getToday, getYear } from '../../src/lib/calendar';
import type { DemoPeople, DemoPerson } from './organisations';
import { getNumberedItem, type DemoProject, type DemoProjects } from './projects';

/** The oldest project started at most three calendar years before this one. */
const YEARS_AGO = [0, 1, 2, 3];

type CostDetails = Omit<Schema<'CostItemInput'>, 'date' | 'currency'> & { currency?: string };

async function setAnnualCosts(person: DemoPerson): Promise<void> {
  const administrator = person.administrator ?? person;
  for (const yearsAgo of YEARS_AGO) {
    await administrator.sendApiRequest(
      'put',
      '/organisations/{orgId}/personnel-rates/{userId}/{year}',
      {
        path: { orgId: person.orgId, userId: person.id, year: getYear(getToday()) - yearsAgo },
        body: { annualCostEur: person.annualCostEur },
      },
    );
  }
}

function createCostItem(
  project: DemoProject,
  administrator: DemoPerson,
  monthNumber: number,
  details: CostDetails,
) {
  const date = addCalendarDays(getNumberedItem(project.months, monthNumber).startDate, 11);
  return administrator.sendApiRequest('post', '/projects/{projectId}/cost-items', {
    path: { projectId: project.id },
    body: { currency: 'EUR', date, ...details },
  });
}

export async function createCosts(people: DemoPeople, { gridx, heatloop }: DemoProjects) {
  const { marta, tiago, piet, tereza } = people;
  await Promise.all(Object.values(people).map(setAnnualCosts));
  await Promise.all([
    createCostItem(gridx, marta, 5, {
      category: 'subcontracting',
      description: 'Seabed cable survey',
      supplier: 'Havdjup Survey AB',
      accountingReference: 'INV-20417',
      amount: '24000.00',
    }),
    createCostItem(gridx, marta, 3, {
      category: 'equipment',
      depreciation: {
        startDate: getNumberedItem(gridx.months, 4).startDate,
        usefulLifeMonths: 36,
        usageShare: '0.8',
      },
      description: 'Power quality analyser',
      supplier: 'Mätverk Nord AB',
      amount: '112400.00',
      currency: 'SEK',
      fxRate: '0.0894',
    }),
    createCostItem(gridx, marta, 8, {
      category: 'otherGoods',
      description: 'Sensors and cabling for the pilots',
      amount: '4269.64',
    }),
    createCostItem(gridx, marta, 2, {
      category: 'travel',
      description: 'Group flights to the kick-off meeting',
      amount: '3186.40',
    }),
    createCostItem(gridx, tiago, 7, {
      category: 'equipment',
      description: 'Battery test rack',
      amount: '18750.00',
    }),
    createCostItem(gridx, piet, 9, {
      category: 'otherGoods',
      description: 'Simulation software licence',
      amount: '7200.00',
    }),
    createCostItem(gridx, tereza, 6, {
      category: 'otherGoods',
      description: 'Controller prototypes',
      amount: '214300.00',
      currency: 'CZK',
      fxRate: '0.0412',
    }),
    createCostItem(heatloop, marta, 10, {
      category: 'equipment',
      description: 'Plate heat exchanger',
      amount: '15900.00',
    }),
  ]);
}
