import type { IconName } from '../../components/Icon';
import type { Schemas } from '../../shared/api/types';
import { formatDate, formatDateTime } from '../../shared/format/dateTime';
import { openStaffLink } from '../../shared/links';
import { navigationRef } from '../../shared/navigation';

type Task = Schemas['TaskResponse'];

interface TaskPresentation {
  icon: IconName;
  formatTaskDate: (at: string) => string;
  /** Opens the screen where the task is done. */
  openTask: (task: Task) => void;
}

function defineRecordTask(type: Schemas['LinkType'], icon: IconName): TaskPresentation {
  return {
    icon,
    formatTaskDate: type === 'appointment' ? formatDateTime : (at) => formatDate(at, 'short'),
    openTask: ({ patientId, recordId }) =>
      openStaffLink({ type, id: type === 'intake' ? patientId : recordId }),
  };
}

export const TASK_PRESENTATIONS: Record<Task['type'], TaskPresentation> = {
  confirm_booking: defineRecordTask('appointment', 'calendar-check-outline'),
  move_appointment: defineRecordTask('appointment', 'calendar-sync-outline'),
  add_video_link: defineRecordTask('appointment', 'video-plus-outline'),
  resolve_payment: defineRecordTask('invoice', 'credit-card-search-outline'),
  verify_result: defineRecordTask('hormone_result', 'flask-outline'),
  review_intake: defineRecordTask('intake', 'clipboard-text-outline'),
  decide_edit_request: defineRecordTask('intake', 'clipboard-edit-outline'),
  review_document: defineRecordTask('document', 'file-document-outline'),
  record_outcome: defineRecordTask('appointment', 'calendar-clock-outline'),
  overdue_invoice: {
    ...defineRecordTask('invoice', 'receipt-text-outline'),
    // The server sends a due date as midnight UTC.
    formatTaskDate: (at) => formatDate(at, 'short', 'UTC'),
  },
  pending_deletion: {
    icon: 'account-remove-outline',
    formatTaskDate: (at) => formatDate(at, 'short'),
    openTask: ({ patientId }) => navigationRef.navigate('Patient', { patientId }),
  },
};
