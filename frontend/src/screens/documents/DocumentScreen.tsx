import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/DeleteRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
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
  const document = query.data;

  // The sheet closes first, because it would ask about an edited title before the screen closes.
  useEffect(() => {
    if (deletion.isSuccess && !isEditing) navigation.goBack();
  }, [deletion.isSuccess, isEditing, navigation]);

  if (!document) {
    return (
      <Screen header={<ScreenHeader variant="back" title={t('documents.title')} />}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }

  return (
    <>
      <DocumentViewer
        document={document}
        onEdit={document.uploaderId === userId ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <EditDocumentSheet document={document} onClose={() => setIsEditing(false)}>
          <DeleteRow
            text={t('documents.deletion', { returnObjects: true })}
            mutation={deletion}
            onDeleted={() => setIsEditing(false)}
          />
        </EditDocumentSheet>
      )}
    </>
  );
}
