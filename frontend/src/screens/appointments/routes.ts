import type { FeatureRoutes } from '../../shared/navigation';

export type AppointmentsParamList = {
  Appointment: { appointmentId: string };
  BookAppointment: { patientId?: string; appointmentId?: string } | undefined;
  PatientAppointments: { patientId: string };
};

export const appointmentsRoutes: FeatureRoutes = {};
