import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeleteAccountScreen } from '../../src/screens/privacy/DeleteAccountScreen';
import { DeletionOffer } from '../../src/screens/privacy/DeletionOffer';
import type { Schemas } from '../../src/shared/api/types';
import { stubCurrentPatient } from '../settings/support';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';

const REQUESTED_AT = '2027-01-11T12:00:00Z';

/** Answers the deletion routes and `GET /me` from one state, as the server does. */
function stubDeletion(initialState: Partial<Schemas['DeletionResponse']> = {}) {
  function setState(state: Partial<Schemas['DeletionResponse']>) {
    const deletion = {
      requestedAt: null,
      purgeAt: '2027-02-10T12:00:00Z',
      upcomingAppointments: [],
      unpaidInvoices: [],
      ...state,
    };
    stubRoute('get', '/me/deletion', deletion);
    stubCurrentPatient({ deletionRequestedAt: deletion.requestedAt });
    return deletion;
  }
  setState(initialState);
  stubRoute('post', '/me/deletion', () => setState({ requestedAt: REQUESTED_AT }));
  return stubRoute('delete', '/me/deletion', () => setState({}));
}

async function typeConfirmation(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
}

test('an unpaid invoice is listed and opens', async () => {
  const invoice = { id: 'invoice-1', number: 'INV-7', totalMinor: 45_000, dueDate: '2027-01-24' };
  stubDeletion({ unpaidInvoices: [{ ...invoice, currency: 'GBP' }] });
  const { onNavigate } = await renderWithProviders(<DeleteAccountScreen />);

  fireEvent.press(await screen.findByText('£450.00'));

  expect(onNavigate).toHaveBeenCalledWith('Invoice', { invoiceId: 'invoice-1' });
});

test('the button stays disabled for any other word', async () => {
  stubDeletion();
  await renderWithProviders(<DeleteAccountScreen />);

  await typeConfirmation('DELET');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled(),
  );
});

test('typing DELETE schedules the deletion, without an offer to cancel it at once', async () => {
  stubDeletion();
  await renderWithProviders(
    <>
      <DeleteAccountScreen />
      <DeletionOffer />
    </>,
  );

  await typeConfirmation('DELETE');
  fireEvent.press(
    await screen.findByRole('button', { name: 'Delete my account', disabled: false }),
  );

  expect(await screen.findByText(/will be deleted on 10 February 2027/)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel the deletion?')).toBeNull();
});

test('a pending deletion is cancelled from its screen', async () => {
  stubDeletion({ requestedAt: REQUESTED_AT });
  await renderWithProviders(<DeleteAccountScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Keep my account' }));

  expect(await screen.findByLabelText('Type DELETE to confirm')).toBeOnTheScreen();
});

test.each([
  ['Keep my account', 1],
  ['Continue with deletion', 0],
])('the offer’s “%s” sends %i cancellations', async (name, expectedCount) => {
  const cancelDeletion = stubDeletion({ requestedAt: REQUESTED_AT });
  await renderWithProviders(<DeletionOffer />);

  fireEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(screen.queryByText('Cancel the deletion?')).toBeNull());
  expect(cancelDeletion).toHaveBeenCalledTimes(expectedCount);
});
