import { createCostItem, setAnnualCost } from './costs';
import { updatePartner } from './partners';
import { getStatementPath } from './reports';
import { createApprovedTimesheet, setUpTimesheet } from './timesheets';

/** Period 1 with 600.00 of personnel, a subcontract of 2,000.00 and goods of 1,000.00, funded at 70%. */
export async function setUpClaim() {
  const setup = await setUpTimesheet();
  const { project, coordinator, member } = setup;
  await updatePartner(project, coordinator, { fundingRate: '0.70' });
  await setAnnualCost(coordinator, member);
  await createApprovedTimesheet(setup);
  await createCostItem(coordinator, project);
  await createCostItem(coordinator, project, {
    category: 'subcontracting',
    description: 'Grid survey',
    supplier: 'Mätbolaget',
    amount: '2000.00',
  });
  return { ...setup, statementPath: getStatementPath(project, coordinator.orgId) };
}
