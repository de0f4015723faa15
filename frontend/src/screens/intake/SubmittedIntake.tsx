import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { ReasonSheet } from '../../components/ReasonSheet';
import { formatDate } from '../../shared/format/dateTime';
import { useRequestEditMutation, type Intake } from '../../shared/hooks/intake';
import { AnswerList } from './AnswerList';
import { RefusedEdits } from './RefusedEdits';
import { MAX_NOTE_LENGTH } from './schemas';

/** The patient's read-only answers, and the way to ask for a change. */
export function SubmittedIntake({ intake }: { intake: Intake }) {
  const { t } = useTranslation();
  const requestEdit = useRequestEditMutation(intake.patientId);
  const [isAsking, setIsAsking] = useState(false);
  const { editRequest, submittedAt } = intake;

  return (
    <>
      <RefusedEdits />
      <Card>
        <CardHeading
          icon="clipboard-check-outline"
          tone="success"
          title={t('intake.submitted.title', { date: formatDate(submittedAt ?? '', 'dayMonth') })}
          subtitle={t('intake.submitted.message')}
        />
        {editRequest?.declineReason && editRequest.decidedAt && (
          <Banner
            title={t('intake.editRequest.declinedTitle')}
            message={t('intake.editRequest.declinedMessage', {
              date: formatDate(editRequest.decidedAt, 'dayMonth'),
              reason: editRequest.declineReason,
            })}
          />
        )}
        {editRequest?.status === 'open' ? (
          <Banner
            tone="warning"
            icon="clock-outline"
            title={t('intake.editRequest.openTitle')}
            message={t('intake.editRequest.openMessage', {
              date: formatDate(editRequest.createdAt, 'dayMonth'),
              reason: editRequest.reason,
            })}
          />
        ) : (
          <Button
            variant="secondary"
            size="small"
            icon="pencil-outline"
            label={t('intake.editRequest.ask')}
            requiresConnection
            onPress={() => setIsAsking(true)}
          />
        )}
      </Card>
      <AnswerList intake={intake} />
      {isAsking && (
        <ReasonSheet
          title={t('intake.editRequest.ask')}
          label={t('intake.editRequest.reasonLabel')}
          hint={t('intake.editRequest.reasonHint')}
          requiredMessage={t('intake.editRequest.reasonRequired')}
          submitLabel={t('intake.editRequest.send')}
          successMessage={t('intake.editRequest.sent')}
          maxLength={MAX_NOTE_LENGTH}
          mutation={requestEdit}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
