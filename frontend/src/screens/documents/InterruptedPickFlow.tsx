import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../../shared/adapters';
import { i18n } from '../../shared/i18n';
import { useActivityStore } from '../../shared/stores/activity';
import { getSizeErrorCode } from './documentForm';
import { NewDocumentSheet } from './NewDocumentSheet';
import { consumeInterruptedPick, type InterruptedPick } from './photoPick';
import { uploadDocument } from './uploadDocument';

/** Offers to upload the photo that was being chosen when Android destroyed the app. */
export function InterruptedPickFlow() {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const isLocked = useActivityStore((state) => state.isLocked);
  const [pick, setPick] = useState<InterruptedPick | null>(null);

  useEffect(() => {
    async function recoverPick() {
      const interruptedPick = await consumeInterruptedPick();
      if (!interruptedPick) return;
      const problem = getSizeErrorCode(interruptedPick.file);
      if (!problem) return setPick(interruptedPick);
      showToast(i18n.t(`errors.${problem}`), 'error');
      await files.deletePickedFile(interruptedPick.file);
    }
    if (!isLocked)
      recoverPick().catch(() => showToast(i18n.t('documents.source.unreadable'), 'error'));
  }, [files, isLocked]);

  if (!pick) return null;
  return (
    <NewDocumentSheet
      {...pick}
      defaultTitle=""
      submitLabel={t('documents.form.uploadToRecords')}
      onSubmit={(draft) => uploadDocument(pick.patientId, draft)}
      onClose={() => setPick(null)}
    />
  );
}
