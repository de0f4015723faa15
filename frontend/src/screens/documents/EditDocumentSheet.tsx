import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { showToast } from '../../components/Toast';
import { useEditDocumentMutation, type PatientDocument } from '../../shared/hooks/documents';
import { StaffFormIdentity } from '../records/StaffFormIdentity';
import { DocumentFields } from './DocumentFields';
import { documentSchema, type DocumentValues } from './documentForm';

interface EditDocumentSheetProps {
  document: PatientDocument;
  onDelete: () => void;
  onClose: () => void;
}

export function EditDocumentSheet({ document, onDelete, onClose }: EditDocumentSheetProps) {
  const { t } = useTranslation();
  const edit = useEditDocumentMutation(document);
  const { control, handleSubmit, formState } = useForm<DocumentValues>({
    resolver: zodResolver(documentSchema),
    defaultValues: { title: document.title, category: document.category },
  });

  function finishEdit() {
    showToast(t('documents.form.saved'));
    onClose();
  }

  return (
    <BottomSheet
      visible
      isDirty={formState.isDirty}
      busy={edit.isPending}
      title={t('documents.form.editTitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={edit.error} />
          <Button
            requiresConnection
            label={t('common.actions.save')}
            busy={edit.isPending}
            onPress={handleSubmit((values) => edit.mutate(values, { onSuccess: finishEdit }))}
          />
        </>
      }
    >
      <StaffFormIdentity patientId={document.patientId} />
      <DocumentFields control={control} />
      <Button
        variant="dangerSoft"
        icon="trash-can-outline"
        label={t('documents.deletion.action')}
        onPress={onDelete}
      />
    </BottomSheet>
  );
}
