import type { FeatureRoutes } from '../../shared/navigation';
import { BillingScreen } from './BillingScreen';
import { InvoiceEditorScreen } from './InvoiceEditorScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { PatientInvoicesScreen } from './PatientInvoicesScreen';
import { ReceiptScreen } from './ReceiptScreen';

export type BillingParamList = {
  Invoice: { invoiceId: string };
  Receipt: { invoiceId: string };
  PatientInvoices: { patientId: string };
  /** Without `invoiceId`, it starts a new draft. */
  InvoiceEditor: { patientId: string; invoiceId?: string };
};

const sharedScreens = { Invoice: InvoiceScreen, Receipt: ReceiptScreen };

export const billingRoutes: FeatureRoutes = {
  tabs: { Billing: BillingScreen },
  patient: sharedScreens,
  staff: {
    ...sharedScreens,
    PatientInvoices: PatientInvoicesScreen,
    InvoiceEditor: InvoiceEditorScreen,
  },
};
