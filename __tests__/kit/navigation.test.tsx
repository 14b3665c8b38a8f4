import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../support/renderApp';

test('opens on the ledger, and each tab leads to its screen', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Ledger' })).toBeSelected();
  await openTab('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
