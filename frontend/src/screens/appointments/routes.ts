import type { FeatureRoutes } from '../../shared/navigation';
import { AppointmentScreen } from './AppointmentScreen';
import { AppointmentsScreen, PatientAppointmentsScreen } from './AppointmentsScreen';
import { BookAppointmentScreen } from './BookAppointmentScreen';

export type AppointmentsParamList = {
  Appointment: { appointmentId: string };
  /** `appointmentId` moves that appointment. Staff give `patientId` to book a new one. */
  BookAppointment: { patientId?: string; appointmentId?: string } | undefined;
  PatientAppointments: { patientId: string };
};

const sharedScreens = { Appointment: AppointmentScreen, BookAppointment: BookAppointmentScreen };

export const appointmentsRoutes: FeatureRoutes = {
  tabs: { Appointments: AppointmentsScreen },
  patient: sharedScreens,
  staff: { ...sharedScreens, PatientAppointments: PatientAppointmentsScreen },
};
