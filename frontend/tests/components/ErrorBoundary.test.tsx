import { fireEvent, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { Text } from '../../src/components/Text';
import { renderWithProviders } from '../support/render';

afterEach(() => jest.restoreAllMocks());

test('Try again remounts a tree that threw', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <UnstableScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
