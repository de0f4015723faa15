import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ExportScreen } from '../../src/screens/privacy/ExportScreen';
import type { Schemas } from '../../src/shared/api/types';
import { adapters } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';

const pendingExport: Schemas['ExportResponse'] = {
  id: 'export-1',
  status: 'pending',
  requestedAt: '2027-01-04T12:00:00Z',
  expiresAt: null,
  sizeBytes: null,
  downloadUrl: null,
};
const readyExport: Schemas['ExportResponse'] = {
  ...pendingExport,
  status: 'ready',
  expiresAt: '2027-01-11T12:00:00Z',
  sizeBytes: 2_000_000,
  downloadUrl: 'https://api.anara.example/exports/download?token=signed',
};

async function renderAndPress(latestExport: Schemas['ExportResponse'] | null, name: string) {
  stubRoute('get', '/me/export', latestExport);
  await renderWithProviders(<ExportScreen />);
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a request shows as pending', async () => {
  stubRoute('post', '/me/export', pendingExport);

  await renderAndPress(null, 'Request my export');

  expect(await screen.findByText('Preparing your export')).toBeOnTheScreen();
});

test('a refused request shows the reason', async () => {
  stubRoute('post', '/me/export', createApiError(429, 'rate_limited'));

  await renderAndPress(null, 'Request my export');

  expect(await screen.findByText(/a lot of requests/)).toBeOnTheScreen();
});

test('Download opens the signed link', async () => {
  await renderAndPress(readyExport, 'Download');

  await waitFor(() =>
    expect(adapters.system.openExternalUrl).toHaveBeenCalledWith(readyExport.downloadUrl),
  );
});

test('a failed download to the share sheet is shown', async () => {
  jest.mocked(adapters.files.downloadAndShareFile).mockRejectedValue(new Error('status=410'));

  await renderAndPress(readyExport, 'Save or send the file');

  expect(await screen.findByText(/couldn’t download your export/)).toBeOnTheScreen();
});

test('replacing a ready export warns that its link will stop working', async () => {
  await renderAndPress(readyExport, 'Request a new export');

  expect(screen.getByText(/will stop working/)).toBeOnTheScreen();
});

test('an expired export can be requested again', async () => {
  stubRoute('post', '/me/export', pendingExport);
  const expiredExport = { ...readyExport, status: 'expired', downloadUrl: null } as const;

  await renderAndPress(expiredExport, 'Request a new export');

  expect(await screen.findByText('Preparing your export')).toBeOnTheScreen();
});
