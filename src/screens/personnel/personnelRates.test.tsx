import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import {
  getPersonnelRecord,
  savePersonnelRate,
} from '../../../dev/fakeServer/handlers/personnelRecords';
import { createAdministrator } from '../../../test/factories/accounts';
import { fillField, pressButton, pressSheetButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

describe('Personnel rates', () => {
  async function openRates(annualCostEur?: string) {
    const user = createAdministrator();
    if (annualCostEur) {
      savePersonnelRate(user, 2026, annualCostEur);
    }
    await renderApp({ user, link: 'personnel-rates' });
    return user;
  }

  async function saveAfterRemoteEdit() {
    const user = await openRates('64500.00');
    await pressButton(/^Marta Lind/);
    await fillField('Annual personnel costs', '50 000');
    savePersonnelRate(user, 2026, '43000.00');
    await pressButton('Save rate');
    await screen.findByText('Changed somewhere else');
    return user;
  }

  it('shows the daily rate as the annual cost is typed', async () => {
    await openRates();
    await pressButton(/^Marta Lind/);
    await fillField('Annual personnel costs', '64.500,00');
    expect(screen.getByText('€300.00')).toBeOnTheScreen();
  });

  it('lists a saved rate', async () => {
    await openRates();
    await pressButton(/^Marta Lind/);
    await fillField('Annual personnel costs', '64 500');
    await pressButton('Save rate');
    expect(await screen.findByLabelText(/€64,500.00 a year, €300.00 a day/)).toBeOnTheScreen();
  });

  it('saves a second change straight after the first', async () => {
    await openRates();
    for (const annualCost of ['64 500', '43 000']) {
      await pressButton(/^Marta Lind/);
      await fillField('Annual personnel costs', annualCost);
      await pressButton('Save rate');
    }
    expect(await screen.findByLabelText(/€43,000.00 a year/)).toBeOnTheScreen();
  });

  it('does not overwrite a cost that was changed somewhere else', async () => {
    const user = await saveAfterRemoteEdit();
    expect(getPersonnelRecord(user.id).costEntries).toMatchObject([{ costEur: '43000.00' }]);
  });

  it('loads the other cost on request', async () => {
    await saveAfterRemoteEdit();
    await pressButton('Reload');
    expect(await screen.findByLabelText('Annual personnel costs')).toHaveDisplayValue('43000.00');
  });

  it('opens on the year in its link', async () => {
    const user = createAdministrator();
    savePersonnelRate(user, 2024, '43000.00');
    await renderApp({ user, link: 'personnel-rates?year=2024' });
    expect(await screen.findByLabelText(/€43,000.00 a year/)).toBeOnTheScreen();
  });

  it('keeps the years apart', async () => {
    await openRates('64500.00');
    await pressButton('Next year');
    expect(await screen.findByText('No rate yet')).toBeOnTheScreen();
  });

  it('removes a rate after a confirmation', async () => {
    await openRates('64500.00');
    await pressButton(/^Marta Lind/);
    await pressButton('Remove rate');
    await pressSheetButton('Remove rate');
    expect(await screen.findByText('No rate yet')).toBeOnTheScreen();
  });

  it('warns about hours without a rate', async () => {
    const person = { userId: 'user-2', displayName: 'Jonas Weber', email: '', isActive: true };
    fakeServer.setResponse('get', '/organisations/{orgId}/personnel-rates', {
      items: [
        {
          ...person,
          hours: '16',
          hasHoursWithoutRate: true,
          dayCap: '215',
          version: 0,
          rate: null,
        },
      ],
    });
    await openRates();
    expect(await screen.findByText('1 person has hours in 2026 but no rate')).toBeOnTheScreen();
  });
});
