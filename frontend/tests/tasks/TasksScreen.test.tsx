import { act, fireEvent, screen } from '@testing-library/react-native';
import { TasksScreen } from '../../src/screens/tasks/TasksScreen';
import { queryClient } from '../../src/shared/api/queryClient';
import { queryKeys } from '../../src/shared/api/queryKeys';
import type { Schemas } from '../../src/shared/api/types';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';

const patientId = 'patient-1';
const recordId = 'record-1';

function stubTasks(...types: Schemas['TaskType'][]) {
  const task = { patientId, recordId, patientName: 'Priya Nair', at: '2020-03-03T00:00:00Z' };
  const items = types.map((type) => ({ ...task, type }));
  stubRoute('get', '/tasks', { items, nextCursor: null });
  stubRoute('get', '/tasks/count', { taskCount: items.length });
}

function renderTasks() {
  return renderWithProviders(<TasksScreen />, { role: 'coordinator' });
}

test.each([
  ['confirm_booking', 'Appointment', { appointmentId: recordId }],
  ['move_appointment', 'Appointment', { appointmentId: recordId }],
  ['add_video_link', 'Appointment', { appointmentId: recordId }],
  ['record_outcome', 'Appointment', { appointmentId: recordId }],
  ['verify_result', 'HormoneResult', { resultId: recordId }],
  ['review_intake', 'PatientIntake', { patientId }],
  ['decide_edit_request', 'PatientIntake', { patientId }],
  ['review_document', 'Document', { documentId: recordId }],
  ['resolve_payment', 'Invoice', { invoiceId: recordId }],
  ['overdue_invoice', 'Invoice', { invoiceId: recordId }],
  ['pending_deletion', 'Patient', { patientId }],
] as const)('%s opens %s', async (type, routeName, params) => {
  stubTasks(type);
  const { onNavigate } = await renderTasks();

  fireEvent.press(await screen.findByText('Priya Nair'));

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

test('a task that arises without an event appears when the polled count changes', async () => {
  stubTasks();
  await renderTasks();
  await screen.findByText('Nothing is waiting');
  stubTasks('overdue_invoice');

  await act(() => queryClient.refetchQueries({ queryKey: queryKeys.list('taskCount') }));

  expect(await screen.findByText('Was due on 3 Mar 2020')).toBeOnTheScreen();
});
