import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getErrorCode, getErrorMessage } from '../../shared/api/errors';
import { formatDate } from '../../shared/format/dateTime';
import {
  useDocumentPageQuery,
  type PasswordAttempt,
  type PatientDocument,
} from '../../shared/hooks/documents';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useSession } from '../../shared/stores/session';
import { PasswordForm } from './PasswordForm';
import { ViewerToolbar } from './ViewerToolbar';
import { ZoomableImage } from './ZoomableImage';

const UNRENDERABLE_CODES = ['file_damaged', 'render_limit_exceeded'];

interface DocumentViewerProps {
  document: PatientDocument;
  onEdit: (() => void) | undefined;
}

export function DocumentViewer({ document, onEdit }: DocumentViewerProps) {
  const { t } = useTranslation();
  const isPatient = useSession().role === 'patient';
  const { data: patient } = usePatientQuery(document.patientId);
  // The page count is kept, so that the pager remains while a page loads or fails.
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 0 });
  const [attempt, setAttempt] = useState<PasswordAttempt>();
  const query = useDocumentPageQuery(document, position.pageNumber, attempt);
  const { pageNumber } = position;
  const pageCount = query.data?.pageCount ?? position.pageCount;
  const errorCode = getErrorCode(query.error);
  const isCheckingPassword = attempt !== undefined && pageCount === 0 && query.isFetching;
  const needsPassword = errorCode === 'password_required' || isCheckingPassword;
  const isUnrenderable = UNRENDERABLE_CODES.includes(errorCode);

  function goToPage(target: number) {
    if (target >= 1 && target <= pageCount) setPosition({ pageNumber: target, pageCount });
  }

  function renderBody() {
    if (needsPassword) {
      return (
        <PasswordForm
          busy={isCheckingPassword}
          isRejected={attempt !== undefined && !isCheckingPassword}
          onSubmit={(password) => setAttempt({ id: randomUUID(), password })}
        />
      );
    }
    if (isUnrenderable) {
      return (
        <EmptyState
          illustration="error"
          title={t('documents.viewer.cannotShow')}
          message={getErrorMessage(query.error)}
        />
      );
    }
    return (
      <QueryBoundary query={query}>
        {(page) => (
          <ZoomableImage
            key={pageNumber}
            uri={page.dataUri}
            aspectRatio={page.width / page.height}
            label={t('documents.viewer.image', { title: document.title, pageNumber, pageCount })}
            onSwipe={(step) => goToPage(pageNumber + step)}
          />
        )}
      </QueryBoundary>
    );
  }

  const context = isPatient ? t(`documents.categories.${document.category}`) : patient?.fullName;
  const subtitle = [context, formatDate(document.createdAt)].filter(Boolean).join(' · ');

  return (
    <Screen
      // A change remounts the toolbar, so it must not follow the loading of each page.
      scrollable={needsPassword || isUnrenderable}
      header={<ScreenHeader variant="back" title={document.title} subtitle={subtitle} />}
      footer={
        <ViewerToolbar
          document={document}
          pageNumber={pageNumber}
          pageCount={pageCount}
          onPageChange={goToPage}
          onEdit={onEdit}
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
