import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useDocument } from '../../shared/hooks/documents';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { DocumentViewer } from './DocumentViewer';
import { EditDocumentSheet } from './EditDocumentSheet';

export function DocumentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { query, deletion } = useDocument(useRouteParams<'Document'>().documentId);
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const document = query.data;

  if (!document) {
    return (
      <Screen header={<ScreenHeader variant="back" title={t('documents.title')} />}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }

  function finishDeletion() {
    showToast(t('documents.deletion.done'));
    navigation.goBack();
  }

  return (
    <>
      <DocumentViewer
        document={document}
        onEdit={document.uploaderId === userId ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <EditDocumentSheet
          document={document}
          onDelete={() => setIsDeleting(true)}
          onClose={() => setIsEditing(false)}
        />
      )}
      <ConfirmDialog
        destructive
        requiresConnection
        visible={isDeleting}
        title={t('documents.deletion.title')}
        message={t('documents.deletion.message')}
        confirmLabel={t('common.actions.delete')}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(document, { onSuccess: finishDeletion })}
        onCancel={() => setIsDeleting(false)}
      />
    </>
  );
}
