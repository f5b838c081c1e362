import { mapCategories } from '@consorta/domain/statementFigures';
import { createAttachment } from '../../factories/attachments';
import { buildCostItemInput } from '../../factories/costs';
import { PROJECT_ADMINISTRATORS } from '../actors';
import type { Consortium } from '../consortium';
import type { Samples } from '../sample';

const PAY_READERS = ['staff', 'administrator'] as const;
const BUDGET_READERS = ['administrator', 'coordinator'] as const;

async function createEquipmentInput({ people, workPackage }: Consortium) {
  return buildCostItemInput({
    category: 'equipment',
    currency: 'SEK',
    fxRate: '0.09',
    supplier: 'Elektra AB',
    accountingReference: 'INV-204',
    workPackageId: workPackage.id,
    attachmentId: (await createAttachment(people.administrator)).id,
    depreciation: {
      startDate: '2026-03-10',
      endDate: '2028-06-30',
      usefulLifeMonths: 36,
      usageShare: '0.5',
    },
  });
}

export const COST_SAMPLES: Samples = {
  listCostItems: {
    allowedActors: PROJECT_ADMINISTRATORS,
    createRequest: ({ readyStatement: { periodId } }) => ({
      query: { periodId, category: 'otherGoods' },
    }),
  },
  createCostItem: {
    allowedActors: ['administrator'],
    createRequest: async (consortium) => ({ body: await createEquipmentInput(consortium) }),
  },
  getCostItem: { allowedActors: ['administrator'] },
  updateCostItem: {
    allowedActors: ['administrator'],
    createRequest: async (consortium) => ({
      body: { ...(await createEquipmentInput(consortium)), version: consortium.costItem.version },
    }),
  },
  deleteCostItem: { allowedActors: ['administrator'] },

  listMemberRates: {
    allowedActors: ['administrator'],
    createRequest: () => ({ query: { year: 2026 } }),
  },
  getPersonnelRate: { allowedActors: PAY_READERS },
  setPersonnelRate: {
    allowedActors: ['administrator'],
    createRequest: () => ({ body: { annualCostEur: '64500.00' } }),
  },
  deletePersonnelRate: { allowedActors: ['administrator'] },
  getPersonnelYear: { allowedActors: PAY_READERS },
  setCostEntries: {
    allowedActors: ['administrator'],
    createRequest: () => ({
      body: { items: [{ startDate: '2026-01-01', endDate: '2026-08-31', costEur: '43000.00' }] },
    }),
  },
  setOutsideDays: {
    allowedActors: ['administrator'],
    createRequest: () => ({ body: { days: '10.5' } }),
  },
  getEmployments: { allowedActors: PAY_READERS },
  setEmployments: {
    allowedActors: ['administrator'],
    createRequest: () => ({
      body: {
        items: [
          {
            startDate: '2024-01-01',
            endDate: '2028-12-31',
            workingTimeFactor: '0.8',
            hoursPerDay: '7.5',
          },
        ],
        parentalLeaves: [{ startDate: '2026-07-01', endDate: '2026-08-31' }],
      },
    }),
  },
  compareMethods: { allowedActors: ['administrator'] },
  getHistoryPage: {
    allowedActors: PAY_READERS,
    createRequest: ({ people: { staff } }) => ({
      query: { recordType: 'pay', recordId: `${staff.orgId}/${staff.id}`, cursor: '1000000' },
    }),
  },

  getBudgetPlan: { allowedActors: BUDGET_READERS },
  saveBudgetPlan: {
    allowedActors: BUDGET_READERS,
    createRequest: ({ workPackage }) => ({
      body: {
        costsEur: mapCategories(() => '1000.00'),
        workPackages: [{ workPackageId: workPackage.id, personMonths: '12.5' }],
        version: 0,
      },
    }),
  },
  getPartnerBudget: { allowedActors: BUDGET_READERS },
  getConsortiumBudget: { allowedActors: ['coordinator'] },
};
