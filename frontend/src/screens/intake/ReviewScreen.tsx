import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { getErrorCode } from '../../shared/api/errors';
import { useSubmitIntakeMutation, type Intake } from '../../shared/hooks/intake';
import { createStyles } from '../../shared/theme';
import { AnswerList } from './AnswerList';
import { DraftBoundary } from './DraftBoundary';
import { DraftHeader } from './DraftHeader';
import { RefusedEdits } from './RefusedEdits';
import { useScrollTarget } from './useScrollTarget';
import { getProgress, getVisibleSections } from './visibility';

export function ReviewScreen() {
  return <DraftBoundary>{(draft) => <DraftReview draft={draft} />}</DraftBoundary>;
}

function DraftReview({ draft }: { draft: Intake }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const submission = useSubmitIntakeMutation(draft.patientId);
  const { scrollRef, contentRef, targetRef, scrollToTarget } = useScrollTarget();
  const [hasTappedSubmit, setHasTappedSubmit] = useState(false);
  const { percent, missingIds } = getProgress(getVisibleSections(draft), draft.answers);
  const isIncomplete = missingIds.length > 0;
  const highlightsMissing =
    hasTappedSubmit || getErrorCode(submission.error) === 'intake_incomplete';

  function showMissingAnswers() {
    setHasTappedSubmit(true);
    scrollToTarget();
  }

  return (
    <Screen
      header={<DraftHeader title={t('intake.review.title')} percent={percent} />}
      offlineMessage={t('intake.offline')}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label={t('intake.review.submit')}
            busy={submission.isPending}
            requiresConnection={!isIncomplete}
            disabled={isIncomplete}
            disabledReason={t('intake.review.missing', { count: missingIds.length })}
            onDisabledPress={showMissingAnswers}
            onPress={() =>
              submission.mutate(undefined, {
                onSuccess: () => showToast(t('intake.review.submitted')),
              })
            }
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RefusedEdits />
        <Banner message={t('intake.review.hint')} />
        <AnswerList
          intake={draft}
          getRowProps={({ id: questionId }, { id: sectionId }) => ({
            ref: questionId === missingIds[0] ? targetRef : undefined,
            isHighlighted: highlightsMissing && missingIds.includes(questionId),
            onPress: () => navigation.navigate('IntakeSection', { sectionId, questionId }),
          })}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { gap: spacing.md } }));
