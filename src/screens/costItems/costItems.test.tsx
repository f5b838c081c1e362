import { screen } from '@testing-library/react-native';
import { costItems } from '../../../dev/fakeServer/handlers/costItems';
import { createAdministrator } from '../../../test/factories/accounts';
import { createCostItem } from '../../../test/factories/costs';
import { createProject, lockPeriod } from '../../../test/factories/projects';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Schema } from '../../lib/apiContract';

const SEK_ITEM = { amount: '1.00', currency: 'SEK', fxRate: '0.085' };

async function openCosts(items: Partial<Schema<'CostItemInput'>>[] = [], isLocked = false) {
  const user = createAdministrator();
  const project = createProject(user);
  items.forEach((overrides) => createCostItem(project, overrides));
  if (isLocked) {
    lockPeriod(project);
  }
  const link = `cost-items?projectId=${project.id}&periodId=${project.periods[0]?.id}`;
  await renderApp({ user, link });
}

async function fillNewCost(currency?: RegExp) {
  await pressButton('Add cost');
  await pressControl('radio', 'Equipment');
  await fillField('Description', 'Oscilloscope');
  await fillField('Amount', '1.250,00');
  if (currency) {
    await selectOption('Currency', currency);
  }
}

async function saveAfterRemoteEdit() {
  await openCosts([{}]);
  await pressButton(/^Sensors/);
  await fillField('Amount', '5');
  costItems.forEach((item) => costItems.set(item.id, { ...item, amount: '7.00', version: 2 }));
  await pressButton('Save cost');
}

it('lists a new cost', async () => {
  await openCosts();
  await fillNewCost();
  await pressButton('Save cost');
  expect(await screen.findByLabelText(/^Oscilloscope, Equipment.*€1,250.00$/)).toBeOnTheScreen();
});

it('shows a rounding row where the rows differ from the total', async () => {
  await openCosts([SEK_ITEM, SEK_ITEM]);
  expect(await screen.findByText('-€0.01')).toBeOnTheScreen();
});

it('shows the value in euros as the rate is typed', async () => {
  await openCosts();
  await fillNewCost(/^SEK/);
  await fillField('1 SEK = … EUR', '0,08');
  expect(screen.getByText('€100.00')).toBeOnTheScreen();
});

it('saves the inverse of a flipped rate', async () => {
  await openCosts();
  await fillNewCost(/^SEK/);
  await fillField('1 SEK = … EUR', '12,5');
  await pressButton('Flip to 1 EUR = … SEK');
  await pressButton('Save cost');
  expect(costItems.listItems()).toMatchObject([{ fxRate: '0.08', amountEur: '100.00' }]);
});

it('requires a rate for another currency', async () => {
  await openCosts();
  await fillNewCost(/^SEK/);
  await pressButton('Save cost');
  expect(screen.getByText('Enter the exchange rate for SEK.')).toBeOnTheScreen();
});

it('rejects a flipped rate of zero', async () => {
  await openCosts();
  await fillNewCost(/^SEK/);
  await pressButton('Flip to 1 EUR = … SEK');
  await fillField('1 EUR = … SEK', '0');
  await pressButton('Save cost');
  expect(screen.getByText('Enter an exchange rate above 0.')).toBeOnTheScreen();
});

it('clears the rate when the currency changes', async () => {
  await openCosts([SEK_ITEM]);
  await pressButton(/^Sensors/);
  await selectOption('Currency', /^NOK/);
  expect(screen.getByLabelText('1 NOK = … EUR')).toHaveDisplayValue('');
});

it("offers an earlier cost's rate", async () => {
  await openCosts([SEK_ITEM]);
  await fillNewCost(/^SEK/);
  await pressButton('Use rate');
  expect(screen.getByLabelText('1 SEK = … EUR')).toHaveDisplayValue('0.085');
});

it('keeps the input after a version conflict', async () => {
  await saveAfterRemoteEdit();
  await screen.findByText('Changed somewhere else');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

it('loads the other version on request', async () => {
  await saveAfterRemoteEdit();
  await pressButton('Reload');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7.00');
});

it('leaves an edited cost without a question once it is deleted', async () => {
  await openCosts([{}]);
  await pressButton(/^Sensors/);
  await fillField('Amount', '5');
  await pressButton('Delete cost');
  await pressSheetButton('Delete cost');
  expect(await screen.findByText('No costs in this period')).toBeOnTheScreen();
});

it('offers no new cost in a submitted period', async () => {
  await openCosts([], true);
  await screen.findByText('Period 1 has been submitted');
  expect(screen.queryByRole('button', { name: 'Add cost' })).toBeNull();
});

it('opens a cost of a submitted period read-only', async () => {
  await openCosts([SEK_ITEM], true);
  await pressButton(/^Sensors/);
  await screen.findByText('1 SEK = 0.085 EUR');
  expect(screen.queryByRole('button', { name: /Save cost|Delete cost/ })).toBeNull();
});
