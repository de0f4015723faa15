import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useAdapters, type PickedFile } from '../../shared/adapters';
import { formatFileSize } from '../../shared/format/fileSize';
import type { DocumentDraft } from '../../shared/offline/uploadOutbox';
import { StaffFormIdentity } from '../records/StaffFormIdentity';
import { DocumentFields } from './DocumentFields';
import { documentSchema, type DocumentValues } from './documentForm';
import { Thumbnail } from './Thumbnail';

interface NewDocumentSheetProps {
  patientId: string;
  file: PickedFile;
  defaultTitle: string;
  submitLabel: string;
  onSubmit: (draft: DocumentDraft) => void;
  onClose: () => void;
}

export function NewDocumentSheet({
  patientId,
  file,
  defaultTitle,
  submitLabel,
  onSubmit,
  onClose,
}: NewDocumentSheetProps) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const { control, handleSubmit } = useForm<DocumentValues>({
    resolver: zodResolver(documentSchema),
    defaultValues: { title: defaultTitle },
  });
  const encryption = useMutation({
    mutationFn: async (values: DocumentValues) => ({
      ...values,
      file: await files.enqueueFile(file),
    }),
    onSuccess: (draft) => {
      onSubmit(draft);
      onClose();
    },
  });

  function discardFile() {
    void files.deletePickedFile(file);
    onClose();
  }

  return (
    <BottomSheet
      visible
      isDirty
      busy={encryption.isPending}
      title={t('documents.form.newTitle')}
      onClose={discardFile}
      footer={
        <>
          {encryption.isError && <Banner tone="danger" message={t('documents.form.notSaved')} />}
          <Button
            label={submitLabel}
            busy={encryption.isPending}
            onPress={handleSubmit((values) => encryption.mutate(values))}
          />
        </>
      }
    >
      <StaffFormIdentity patientId={patientId} />
      <ListRow
        leading={
          <Thumbnail
            mimeType={file.mimeType}
            uri={file.mimeType.startsWith('image/') ? file.uri : null}
          />
        }
        title={file.name}
        subtitle={formatFileSize(file.sizeBytes)}
      />
      <DocumentFields control={control} />
    </BottomSheet>
  );
}
