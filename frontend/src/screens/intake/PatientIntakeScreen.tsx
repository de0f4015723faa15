import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatDate } from '../../shared/format/dateTime';
import { useIntakeQuery, useReviewIntakeMutation, type Intake } from '../../shared/hooks/intake';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { PatientIdentity } from '../patients/PatientIdentity';
import { AnswerList } from './AnswerList';
import { EditRequestCard } from './EditRequestCard';
import { getProgress, getVisibleSections } from './visibility';

export function PatientIntakeScreen() {
  const { t } = useTranslation();
  const { role } = useSession();
  const { patientId } = useRouteParams<'PatientIntake'>();
  const query = useIntakeQuery(patientId);
  const needsReview = query.data?.status === 'submitted' && query.data.reviewedAt === null;

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('intake.title')} />}
      onRefresh={query.refetch}
      footer={role === 'doctor' && needsReview && <ReviewButton patientId={patientId} />}
    >
      <QueryBoundary query={query}>
        {(intake) => (
          <>
            <PatientIdentity patientId={patientId} />
            <IntakeAnswers intake={intake} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function IntakeAnswers({ intake }: { intake: Intake }) {
  const { t } = useTranslation();
  const { patientId, editRequest } = intake;

  if (intake.updatedAt === null) {
    return (
      <EmptyState
        illustration="tasks"
        title={t('intake.staff.emptyTitle')}
        message={t('intake.staff.emptyMessage')}
      />
    );
  }
  return (
    <>
      {editRequest?.status === 'open' && (
        <EditRequestCard patientId={patientId} request={editRequest} />
      )}
      <StatusCard intake={intake} />
      {editRequest?.declineReason && editRequest.decidedAt && (
        <Banner
          title={t('intake.staff.declinedTitle', {
            date: formatDate(editRequest.decidedAt, 'dayMonth'),
          })}
          message={t('intake.staff.declinedMessage', {
            reason: editRequest.reason,
            reply: editRequest.declineReason,
          })}
        />
      )}
      <AnswerList intake={intake} />
      <Text variant="caption" color="textMuted" align="center">
        {t('intake.staff.version', { version: intake.formVersion })}
      </Text>
    </>
  );
}

function StatusCard({ intake }: { intake: Intake }) {
  const { t } = useTranslation();
  const { status, submittedAt, reviewedAt } = intake;

  if (status === 'submitted' && submittedAt) {
    return (
      <Card>
        <CardHeading
          icon="clipboard-check-outline"
          tone="success"
          title={t('intake.submitted.title', { date: formatDate(submittedAt, 'dayMonth') })}
          subtitle={
            reviewedAt
              ? t('intake.staff.reviewed', { date: formatDate(reviewedAt, 'dayMonth') })
              : t('intake.staff.notReviewed')
          }
        />
      </Card>
    );
  }
  const { percent } = getProgress(getVisibleSections(intake), intake.answers);
  return (
    <Card>
      <CardHeading
        icon="clipboard-edit-outline"
        tone="primary"
        title={t(`intake.staff.${submittedAt ? 'reopenedTitle' : 'draftTitle'}`, { percent })}
        subtitle={t('intake.staff.draftMessage')}
      />
      <ProgressBar percent={percent} label={t('intake.progressLabel')} />
    </Card>
  );
}

function ReviewButton({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const review = useReviewIntakeMutation(patientId);
  return (
    <>
      <ErrorBanner error={review.error} />
      <Button
        label={t('intake.staff.markReviewed')}
        busy={review.isPending}
        requiresConnection
        onPress={() =>
          review.mutate(undefined, { onSuccess: () => showToast(t('intake.staff.markedReviewed')) })
        }
      />
    </>
  );
}
