import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { createAdministrator } from '../../../test/factories/accounts';
import { createHistoryEntry } from '../../../test/factories/history';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Schema } from '../../lib/apiContract';

function setHistoryPage(items: Schema<'HistoryEntry'>[], nextCursor: string | null = null) {
  fakeServer.setResponse('get', '/history', { recordName: 'Period 1 report', items, nextCursor });
}

function openHistory() {
  return renderApp({ user: createAdministrator(), link: 'history?recordType=period&recordId=p1' });
}

it('says who acted and when', async () => {
  setHistoryPage([createHistoryEntry({ saveCount: 3 })]);
  await openHistory();
  expect(await screen.findByText('Jonas Weber · 7 Oct 2026, 09:12 · 3 saves')).toBeOnTheScreen();
});

it('reads out the old and the new value', async () => {
  setHistoryPage([createHistoryEntry()]);
  await openHistory();
  expect(await screen.findByLabelText('Total: from 16 h to 12 h')).toBeOnTheScreen();
});

it('expands a long list of changes on request', async () => {
  const changes = Array.from({ length: 10 }, (_, index) => ({
    label: `Day ${index + 1}`,
    oldValue: null,
    newValue: '8 h',
  }));
  setHistoryPage([createHistoryEntry({ changes })]);
  await openHistory();
  await pressButton('Show 6 more');
  expect(screen.getByText('Day 10')).toBeOnTheScreen();
});

it('explains an empty history', async () => {
  setHistoryPage([]);
  await openHistory();
  expect(await screen.findByText('Nothing has happened yet')).toBeOnTheScreen();
});
