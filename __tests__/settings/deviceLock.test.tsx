import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fill, openTab, press, renderApp, settle, toggle } from '../support/renderApp';

const listeners = new Set<(state: string) => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

async function appGoes(state: 'background' | 'inactive' | 'active') {
  act(() => [...listeners].forEach((listener) => listener(state)));
  await settle();
}

async function openLockScreen(device: NonNullable<Parameters<typeof renderApp>[0]>['device']) {
  const app = await renderApp({ device });
  await openTab('Settings');
  await press('Device lock');
  return app.device;
}

const lockSwitch = () => screen.getByRole('switch', { name: 'Lock the app' });

test('a locked app draws nothing of the books until it is unlocked', async () => {
  const { device } = await renderApp({ device: { lockEnabled: true, unlock: 'refused' } });
  expect(screen.getByText('Your books are locked')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Ledger', includeHiddenElements: true })).toBeNull();
  expect(device.calls).toMatchObject({ unlockPrompts: ['Unlock your books'], hiddenInSwitcher: true });

  device.answers.unlock = 'unlocked';
  await press('Unlock');
  expect(screen.getByRole('tab', { name: 'Ledger' })).toBeVisible();
});

test('the background locks it again, hiding an open dialog and keeping a half-typed form', async () => {
  const { device } = await renderApp({ device: { lockEnabled: true } });
  await openTab('Settings');
  await press('Business profile');
  await fill({ 'Business name': 'Half typed' });
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeVisible();

  device.answers.unlock = 'refused';
  await appGoes('background');
  await appGoes('active');
  expect(screen.queryByLabelText('Business name')).toBeNull();
  expect(screen.queryByText('Discard your changes?', { includeHiddenElements: true })).toBeNull();

  // The system's own prompt makes the app inactive and active again, which must not bring another prompt.
  await appGoes('inactive');
  await appGoes('active');
  expect(device.calls.unlockPrompts).toHaveLength(2);

  device.answers.unlock = 'unlocked';
  await press('Unlock');
  await press('Keep editing');
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Half typed');
});

test('a device that has lost its passcode never locks the user out, and the lock can be turned off', async () => {
  const device = await openLockScreen({ lockEnabled: true, lockAvailable: false });
  await toggle('Lock the app');
  expect(device.answers.lockEnabled).toBe(false);
});

test('where there is no lock to use, the screen says so', async () => {
  await openLockScreen({ lockAvailable: false });
  expect(screen.getByText('The lock is not available here')).toBeVisible();
  expect(lockSwitch()).toBeDisabled();
});

test('turning the lock on or off has to be confirmed', async () => {
  const device = await openLockScreen({ unlock: 'refused' });
  await toggle('Lock the app');
  expect(lockSwitch()).not.toBeChecked();

  device.answers.unlock = 'unlocked';
  await toggle('Lock the app');
  expect([device.answers.lockEnabled, device.calls.hiddenInSwitcher]).toEqual([true, true]);

  device.answers.unlock = 'refused';
  await toggle('Lock the app');
  expect(lockSwitch()).toBeChecked();

  device.answers.unlock = 'unlocked';
  await toggle('Lock the app');
  expect([device.answers.lockEnabled, device.calls.hiddenInSwitcher]).toEqual([false, false]);
  await appGoes('background');
  expect(screen.queryByText('Your books are locked')).toBeNull();
});
