import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../../src/components';
import { CrashGuard } from '../../src/components/CrashGuard';
import { FeedbackProvider } from '../../src/components/FeedbackProvider';

test('a screen that crashes says why, and can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('no such figure');
    return <Text>Mended</Text>;
  }
  render(
    <FeedbackProvider>
      <CrashGuard>
        <Fragile />
      </CrashGuard>
    </FeedbackProvider>,
  );
  expect(screen.getByText(/no such figure/)).toBeVisible();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeVisible();
});
