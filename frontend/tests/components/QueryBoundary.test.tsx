import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { QueryBoundary } from '../../src/components/QueryBoundary';
import { Text } from '../../src/components/Text';
import { device } from '../support/adapters';
import { createApiError, createNetworkError } from '../support/api';
import { renderWithProviders } from '../support/render';

function renderBoundary(state: Partial<ComponentProps<typeof QueryBoundary<string>>['query']>) {
  const query = { data: undefined, error: null, fetchStatus: 'idle', refetch: jest.fn() } as const;
  return renderWithProviders(
    <QueryBoundary query={{ ...query, ...state }}>{(data) => <Text>{data}</Text>}</QueryBoundary>,
  );
}

test('shows a spinner during the first fetch', async () => {
  await renderBoundary({ fetchStatus: 'fetching' });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('keeps cached data after a failed refetch', async () => {
  await renderBoundary({ data: 'Cached result', error: createApiError(500, 'internal_error') });

  expect(screen.getByText('Cached result')).toBeVisible();
});

test('says that cached data is out of date after a server error', async () => {
  await renderBoundary({ data: 'Cached result', error: createApiError(503, 'unknown') });

  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

test('leaves a network error with cached data to the offline banner', async () => {
  await renderBoundary({ data: 'Cached result', error: createNetworkError() });

  expect(screen.queryByText(/may be out of date/)).toBeNull();
});

test('replaces cached data with "No access" after a refusal', async () => {
  await renderBoundary({ data: 'Cached result', error: createApiError(403, 'no_access') });

  expect(screen.getByText('No access')).toBeVisible();
  expect(screen.queryByText('Cached result')).toBeNull();
});

test('shows a spinner for a query that is paused while online', async () => {
  await renderBoundary({ fetchStatus: 'paused' });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('explains a query that is paused offline and has no cached data', async () => {
  device.setConnected(false);

  await renderBoundary({ fetchStatus: 'paused' });

  expect(screen.getByText('Not saved on this phone yet')).toBeVisible();
});

test('Try again refetches after an error', async () => {
  const refetch = jest.fn();
  await renderBoundary({ error: createApiError(500, 'internal_error'), refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
