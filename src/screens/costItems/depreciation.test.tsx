import { screen } from '@testing-library/react-native';
import { costItems } from '../../../dev/fakeServer/handlers/costItems';
import { createAdministrator } from '../../../test/factories/accounts';
import { createCostItem } from '../../../test/factories/costs';
import { createProject, lockPeriod } from '../../../test/factories/projects';
import { fillField, pressButton, pressControl, selectDate } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { addCalendarDays } from '../../lib/calendar';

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

  it('claims nothing after the end of use', async () => {
    const item = await openDepreciationFields();
    await fillField('Useful life', '36');
    await pressControl('radio', 'Use ends early');
    await selectDate('Last day of use', addCalendarDays(item.date, 14));
    expect(screen.getByLabelText('Claimed in all, €50.00')).toBeOnTheScreen();
  });

  it('asks for the last day of a use that ends early', async () => {
    await openDepreciationFields();
    await pressControl('radio', 'Use ends early');
    await pressButton('Save cost');
    expect(await screen.findByText('Choose a date.')).toBeOnTheScreen();
  });

  it('asks for the useful life', async () => {
    await openDepreciationFields();
    await pressButton('Save cost');
    expect(await screen.findByText('Enter a whole number.')).toBeOnTheScreen();
  });
});

describe('Equipment of a submitted period', () => {
  async function openLockedEquipment(endDate?: string) {
    const user = createAdministrator();
    const project = createProject(user);
    const depreciation = {
      startDate: project.startDate,
      endDate,
      usefulLifeMonths: 36,
      usageShare: '1',
    };
    const { id } = createCostItem(project, { category: 'equipment', depreciation });
    lockPeriod(project);
    await renderApp({ user, link: `edit-cost-item?projectId=${project.id}&costItemId=${id}` });
    await screen.findByText('End of use');
    return id;
  }

  it('takes an end of use in an open period', async () => {
    const id = await openLockedEquipment();
    await pressButton(/^End of use/);
    await pressControl('radio', 'Use ends early');
    await selectDate('Last day of use', '2028-03-31');
    await pressButton('Save');
    expect(costItems.get(id)?.depreciation?.endDate).toBe('2028-03-31');
  });

  it('keeps an end of use that lies in the submitted period read-only', async () => {
    await openLockedEquipment('2026-06-30');
    expect(screen.queryByRole('button', { name: /^End of use/ })).toBeNull();
  });
});
