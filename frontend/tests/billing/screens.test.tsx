import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BillingScreen } from '../../src/screens/billing/BillingScreen';
import { InvoiceEditorScreen } from '../../src/screens/billing/InvoiceEditorScreen';
import { InvoiceScreen } from '../../src/screens/billing/InvoiceScreen';
import { ReceiptScreen } from '../../src/screens/billing/ReceiptScreen';
import { adapters } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { CHARGE, createInvoice, INVOICE_ID, PATIENT_ID, stubInvoice } from './fixtures';

const INVOICE_PARAMS = { invoiceId: INVOICE_ID };

describe('the invoice list', () => {
  test('shows one balance per currency', async () => {
    const total = { invoiceCount: 1, earliestDueDate: '2099-01-24' };
    stubRoute('get', '/patients/{patientId}/invoices', {
      items: [createInvoice()],
      nextCursor: null,
    });
    stubRoute('get', '/patients/{patientId}/unpaid-totals', [
      { ...total, currency: 'GBP', totalMinor: 1999 },
      { ...total, currency: 'INR', totalMinor: 123_456_700 },
    ]);

    await renderWithProviders(<BillingScreen />);

    expect(await screen.findByText('£19.99\n₹12,34,567.00')).toBeOnTheScreen();
  });

  test('lists an older unpaid invoice before a newer paid one', async () => {
    const items = [createInvoice({ id: 'newer', status: 'paid' }), createInvoice()];
    stubRoute('get', '/patients/{patientId}/invoices', { items, nextCursor: null });

    await renderWithProviders(<BillingScreen />);

    const [first, second] = await screen.findAllByText(/^(Unpaid|History)$/);
    expect(first).toHaveTextContent('Unpaid');
    expect(second).toHaveTextContent('History');
  });
});

describe('the editor', () => {
  const SAVE_ROUTE = '/patients/{patientId}/invoices/{invoiceId}';

  async function fillFirstLine() {
    const params = { patientId: PATIENT_ID };
    await renderWithProviders(<InvoiceEditorScreen />, { role: 'coordinator', params });
    fireEvent.changeText(screen.getByLabelText('Description, line 1'), 'Scan');
    fireEvent.changeText(screen.getByLabelText('Amount, line 1'), '19.99');
  }

  test('sends minor units, and a discount as a negative line', async () => {
    const save = stubRoute('put', SAVE_ROUTE, createInvoice({ status: 'draft' }));
    await fillFirstLine();
    fireEvent.press(screen.getByRole('button', { name: 'Add discount' }));
    fireEvent.changeText(screen.getByLabelText('Description, line 2'), 'Package');
    fireEvent.changeText(screen.getByLabelText('Amount off, line 2'), '5');

    fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));

    await screen.findByText('Draft saved');
    expect(save.mock.lastCall?.[0].body.items).toEqual([
      { description: 'Scan', amountMinor: 1999 },
      { description: 'Package', amountMinor: -500 },
    ]);
  });

  test('clears the total’s error when another line corrects the total', async () => {
    await fillFirstLine();
    fireEvent.press(screen.getByRole('button', { name: 'Add discount' }));
    fireEvent.changeText(screen.getByLabelText('Amount off, line 2'), '50');
    fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));
    await screen.findByText('The total must be more than zero.');

    fireEvent.changeText(screen.getByLabelText('Amount, line 1'), '100');

    await waitFor(() => expect(screen.queryByText(/more than zero/)).toBeNull());
  });

  test('repeats a failed save with the same id and lines', async () => {
    const save = stubRoute('put', SAVE_ROUTE, createApiError(503, 'service_unavailable'));
    await fillFirstLine();
    fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));
    await screen.findByText(/unavailable just now/);
    // A press in the same instant would be a double tap.
    await act(() => jest.advanceTimersByTimeAsync(1));

    fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));

    await waitFor(() => expect(save).toHaveBeenCalledTimes(2));
    expect(save.mock.calls[1]).toEqual(save.mock.calls[0]);
  });
});

describe('the staff view of an invoice', () => {
  test('gives a doctor no actions', async () => {
    stubInvoice();

    await renderWithProviders(<InvoiceScreen />, { role: 'doctor', params: INVOICE_PARAMS });

    await screen.findByText('Follow-up consultation');
    expect(screen.queryByText(/Cancel invoice|Pay £/)).toBeNull();
  });

  test('does not request a draft again after deleting it', async () => {
    const getInvoice = stubInvoice({ status: 'draft' });
    stubRoute('delete', '/invoices/{invoiceId}', undefined);
    await renderWithProviders(<InvoiceScreen />, { role: 'coordinator', params: INVOICE_PARAMS });

    fireEvent.press(await screen.findByRole('button', { name: 'Delete draft' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    await screen.findByText('Draft deleted');
    expect(getInvoice).toHaveBeenCalledTimes(1);
  });

  test('asks for a void before a failed invoice’s payment can be resolved', async () => {
    stubInvoice({ status: 'failed', exceptions: [{ kind: 'amount_mismatch', charge: CHARGE }] });

    await renderWithProviders(<InvoiceScreen />, { role: 'coordinator', params: INVOICE_PARAMS });

    expect(await screen.findByText('Cancel invoice')).toBeOnTheScreen();
    expect(screen.queryByText('Mark as resolved')).toBeNull();
  });
});

describe('the receipt', () => {
  async function shareReceipt(description: string) {
    stubInvoice({ status: 'paid', receipt: CHARGE, items: [{ description, amountMinor: 45_000 }] });
    await renderWithProviders(<ReceiptScreen />, { params: INVOICE_PARAMS });
    fireEvent.press(await screen.findByRole('button', { name: 'Share as PDF' }));
  }

  test('keeps markup in a line as text in the PDF', async () => {
    await shareReceipt('<b>Scan</b>');

    await waitFor(() =>
      expect(adapters.files.shareHtmlAsPdf).toHaveBeenCalledWith({
        fileName: 'Receipt INV-2027-0042.pdf',
        html: expect.stringContaining('&#60;b&#62;Scan&#60;/b&#62;'),
      }),
    );
  });

  test('reports a PDF that could not be made', async () => {
    jest.mocked(adapters.files.shareHtmlAsPdf).mockRejectedValue(new Error('print failed'));

    await shareReceipt('Scan');

    expect(await screen.findByText(/couldn’t make the PDF/)).toBeOnTheScreen();
  });
});
