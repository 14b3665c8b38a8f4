import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../support/renderApp';

test('opens on the ledger, and each tab leads to its screen', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Ledger' })).toBeSelected();
  await openTab('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('no text is drawn outside a Text, which a phone refuses and a browser hides', async () => {
  await renderApp();
  const strays = screen.UNSAFE_root.findAll((node) =>
    node.children.some((child) => typeof child === 'string'),
  );
  expect(new Set(strays.map((node) => node.type))).toEqual(new Set(['Text']));
});
