import { screen } from '@testing-library/react-native';
import { costItems } from '../../../dev/fakeServer/handlers/costItems';
import { createAdministrator } from '../../../test/factories/accounts';
import { createCostItem } from '../../../test/factories/costs';
import { createProject } from '../../../test/factories/projects';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

describe('Depreciation', () => {
  async function openDepreciationFields() {
    const user = createAdministrator();
    const project = createProject(user);
    const item = createCostItem(project, { category: 'equipment', amount: '3600.00' });
    const link = `edit-cost-item?projectId=${project.id}&periodId=${project.periods[0]?.id}&costItemId=${item.id}`;
    await renderApp({ user, link });
    await pressControl('radio', 'Depreciation');
    return item;
  }

  it("previews the project's part of the price", async () => {
    await openDepreciationFields();
    await fillField('Useful life', '12');
    await fillField('Share of use', '50');
    expect(screen.getByLabelText('Claimed in all, €1,800.00')).toBeOnTheScreen();
  });

  it('starts the use on the date of the cost by default', async () => {
    const item = await openDepreciationFields();
    await fillField('Useful life', '36');
    await pressButton('Save cost');
    expect(costItems.get(item.id)?.depreciation).toEqual({
      startDate: item.date,
      usefulLifeMonths: 36,
      usageShare: '1',
    });
  });

  it('asks for the useful life', async () => {
    await openDepreciationFields();
    await pressButton('Save cost');
    expect(await screen.findByText('Enter a whole number.')).toBeOnTheScreen();
  });
});
