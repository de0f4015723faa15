import type { Schemas } from '../../shared/api/types';
import { formatCurrency } from '../../shared/format/currency';
import { formatDate } from '../../shared/format/dateTime';
import type { Invoice } from '../../shared/hooks/billing';
import { i18n } from '../../shared/i18n';
import { lightTheme } from '../../shared/theme/tokens';
import { formatChargeCard, type Charge } from './charges';

export interface Receipt {
  invoice: Invoice;
  charge: Charge;
  clinic: Schemas['ClinicResponse'] | undefined;
  patientName: string | undefined;
}

/** The labelled values that the screen and the PDF both show. */
export function listReceiptDetails({ invoice, charge, clinic, patientName }: Receipt) {
  const details = [
    [i18n.t('billing.receipt.invoice'), invoice.number],
    [i18n.t('billing.receipt.patient'), patientName],
    [i18n.t('billing.receipt.paidTo'), clinic?.name],
    [i18n.t('billing.invoice.paidOn'), formatDate(charge.confirmedAt, 'long')],
    [i18n.t('billing.receipt.paidWith'), formatChargeCard(charge)],
    [i18n.t('billing.receipt.reference'), charge.paymentId],
  ] as const;
  return details.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function escapeHtml(text = ''): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderRow(label: string, value: string): string {
  return `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
}

function renderStyles(): string {
  const { colors, spacing, typography, borderWidths } = lightTheme;
  return `
    @page { margin: ${spacing.xxl}px; }
    body { margin: ${spacing.xxl}px; color: ${colors.text};
      font: ${typography.label.fontSize}px/1.4 system-ui, sans-serif; }
    header { display: flex; justify-content: space-between; gap: ${spacing.xl}px;
      padding-bottom: ${spacing.lg}px; border-bottom: ${borderWidths.thick}px solid ${colors.primary}; }
    header div { text-align: right; }
    h1, h2 { margin: 0; font-family: Georgia, serif; }
    h1 { color: ${colors.primary}; font-size: ${typography.display.fontSize}px; }
    h2 { font-size: ${typography.heading.fontSize}px; }
    p { margin: ${spacing.xs}px 0; color: ${colors.textMuted}; }
    table { width: 100%; margin-top: ${spacing.xl}px; border-collapse: collapse; }
    caption { padding: ${spacing.sm}px 0; font-weight: bold; text-align: left; }
    tr { break-inside: avoid; border-bottom: ${borderWidths.thin}px solid ${colors.border}; }
    th, td { padding: ${spacing.sm}px 0; vertical-align: top; overflow-wrap: anywhere; }
    th { font-weight: normal; text-align: left; }
    td { width: 50%; text-align: right; }
    .details th { color: ${colors.textMuted}; }
    .total tr { border-bottom: none; }
    .total * { font-size: ${typography.body.fontSize}px; font-weight: bold; }`;
}

/** A self-contained page for the PDF. It always uses the light colours, because it is printed. */
export function renderReceiptHtml(receipt: Receipt): string {
  const { invoice, clinic } = receipt;
  const title = escapeHtml(i18n.t('billing.receipt.title'));
  const detailRows = listReceiptDetails(receipt).map(({ label, value }) => renderRow(label, value));
  const lineRows = invoice.items.map(({ description, amountMinor }) =>
    renderRow(description, formatCurrency(amountMinor, invoice.currency)),
  );
  const total = formatCurrency(invoice.totalMinor, invoice.currency);

  return `<!doctype html>
<html lang="en-GB">
  <head><meta charset="utf-8"><title>${title}</title><style>${renderStyles()}</style></head>
  <body>
    <header>
      <h1>${title}</h1>
      <div>
        <h2>${escapeHtml(clinic?.name)}</h2>
        <p>${escapeHtml(clinic?.address)}</p>
        <p>${escapeHtml(clinic && `${clinic.phone} · ${clinic.supportEmail}`)}</p>
      </div>
    </header>
    <table class="details">
      <caption>${escapeHtml(i18n.t('billing.receipt.received'))}</caption>
      ${detailRows.join('')}
    </table>
    <table>
      <caption>${escapeHtml(i18n.t('billing.receipt.items'))}</caption>
      <tbody>${lineRows.join('')}</tbody>
      <tbody class="total">${renderRow(i18n.t('billing.receipt.total'), total)}</tbody>
    </table>
  </body>
</html>`;
}
