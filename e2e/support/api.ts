/** The dev server's routes for test data, and authenticated access to the real API. */
import { API_URL } from './environment';

export interface TestUser {
  id: string;
  email: string;
  fullName: string;
}

export interface CareTeam {
  doctor: TestUser;
  coordinator: TestUser;
  patient: TestUser;
}

interface PatientOptions {
  fullName?: string;
  country?: string;
  timeZone?: string;
}

interface DevSession {
  token: string;
  userId: string;
  role: string;
  expiresAt: string;
  deviceId: string;
  timeZone: string;
}

export async function requestDevRoute<Body>(path: string, body?: object): Promise<Body> {
  const response = await fetch(`${API_URL}/dev${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`/dev${path} returned status=${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** A new doctor and coordinator with one patient. No other test's patient is assigned to them. */
export async function createCareTeam(patientOptions: PatientOptions = {}): Promise<CareTeam> {
  const staff = await requestDevRoute<Omit<CareTeam, 'patient'>>('/care-teams', {});
  return { ...staff, patient: await createPatient(staff, patientOptions) };
}

export function createPatient(
  { doctor, coordinator }: Omit<CareTeam, 'patient'>,
  options: PatientOptions = {},
): Promise<TestUser> {
  return requestDevRoute('/patients', {
    doctorId: doctor.id,
    coordinatorId: coordinator.id,
    ...options,
  });
}

/** Signs in without a code, so that no rate limit applies. */
export function createSession(email: string): Promise<DevSession> {
  return requestDevRoute('/sessions', { email });
}

function getLatestEmail(to: string): Promise<{ subject: string; text: string }> {
  return requestDevRoute(`/mailbox/latest?${new URLSearchParams({ to })}`);
}

export async function getSignInCode(email: string): Promise<string> {
  const code = /\b\d{6}\b/.exec((await getLatestEmail(email)).text)?.[0];
  if (!code) throw new Error(`the latest email to=${email} contains no sign-in code`);
  return code;
}
