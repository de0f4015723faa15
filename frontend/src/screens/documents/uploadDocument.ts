import { showToast } from '../../components/Toast';
import { enqueueUpload } from '../../shared/hooks/documents';
import { i18n } from '../../shared/i18n';
import type { DocumentDraft } from '../../shared/offline/uploadOutbox';

export function uploadDocument(patientId: string, draft: DocumentDraft): void {
  enqueueUpload(patientId, draft).catch(() =>
    showToast(i18n.t('documents.upload.notSaved'), 'error'),
  );
}
