import type { FeatureRoutes } from '../../shared/navigation';

export type BillingParamList = {
  Invoice: { invoiceId: string };
  PatientInvoices: { patientId: string };
};

export const billingRoutes: FeatureRoutes = {};
