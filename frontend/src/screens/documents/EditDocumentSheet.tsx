import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { showToast } from '../../components/Toast';
import { useEditDocumentMutation, type PatientDocument } from '../../shared/hooks/documents';
import { StaffFormIdentity } from '../records/StaffFormIdentity';
import { DocumentFields } from './DocumentFields';
import { documentSchema, type DocumentValues } from './documentForm';

interface EditDocumentSheetProps {
  document: PatientDocument;
  onClose: () => void;
  /** Shown under the fields. */
  children: ReactNode;
}

export function EditDocumentSheet({ document, onClose, children }: EditDocumentSheetProps) {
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
    <FormSheet
      title={t('documents.form.editTitle')}
      isDirty={formState.isDirty}
      mutation={edit}
      onSubmit={handleSubmit((values) => edit.mutate(values, { onSuccess: finishEdit }))}
      onClose={onClose}
    >
      <StaffFormIdentity patientId={document.patientId} />
      <DocumentFields control={control} />
      {children}
    </FormSheet>
  );
}
