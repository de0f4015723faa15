import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import type { Intake, Section } from '../../shared/hooks/intake';
import { useRouteParams } from '../../shared/navigation';
import { createStyles } from '../../shared/theme';
import { DraftBoundary } from './DraftBoundary';
import { DraftHeader } from './DraftHeader';
import { QuestionCard } from './QuestionCard';
import { RefusedEdits } from './RefusedEdits';
import { useScrollTarget } from './useScrollTarget';
import { getProgress, getVisibleSections } from './visibility';

export function SectionScreen() {
  const params = useRouteParams<'IntakeSection'>();
  return <DraftBoundary>{(draft) => <SectionForm draft={draft} {...params} />}</DraftBoundary>;
}

interface SectionFormProps {
  draft: Intake;
  sectionId: string;
  questionId?: string;
}

function SectionForm({ draft, sectionId, questionId }: SectionFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { scrollRef, contentRef, targetRef, scrollToTarget } = useScrollTarget();
  const [hasLayout, setHasLayout] = useState(false);

  function scrollAfterFirstLayout() {
    if (!hasLayout) scrollToTarget();
    setHasLayout(true);
  }

  const sections = getVisibleSections(draft);
  const { percent } = getProgress(sections, draft.answers);
  const index = sections.findIndex(({ id }) => id === sectionId);
  const section = sections[index];
  const isOpenedFromReview = questionId !== undefined;

  if (!section) {
    return (
      <Screen header={<DraftHeader title={t('intake.title')} percent={percent} />}>
        <EmptyState
          illustration="tasks"
          title={t('intake.section.unavailableTitle')}
          message={t('intake.section.unavailableMessage')}
          action={{ label: t('common.actions.goBack'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <DraftHeader
          title={section.title}
          subtitle={t('intake.section.position', { number: index + 1, count: sections.length })}
          percent={percent}
        />
      }
      offlineMessage={t('intake.offline')}
      scrollRef={scrollRef}
      footer={
        isOpenedFromReview ? (
          <Button label={t('intake.section.backToReview')} onPress={navigation.goBack} />
        ) : (
          <SectionButtons previous={sections[index - 1]} next={sections[index + 1]} />
        )
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        onLayout={scrollAfterFirstLayout}
        style={styles.content}
      >
        <RefusedEdits />
        {section.description ? <Banner message={section.description} /> : null}
        {section.questions.map((question) => (
          <View key={question.id} ref={question.id === questionId ? targetRef : undefined}>
            <QuestionCard
              intake={draft}
              question={question}
              highlightsMissing={isOpenedFromReview}
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}

function SectionButtons({ previous, next }: { previous?: Section; next?: Section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSection = ({ id }: Section) =>
    navigation.dispatch(CommonActions.setParams({ sectionId: id }));

  return (
    <Row gap="md">
      {previous && (
        <Button
          variant="secondary"
          label={t('common.actions.back')}
          aria-label={t('intake.section.previousLabel')}
          onPress={() => showSection(previous)}
        />
      )}
      <Stack fill>
        {next ? (
          <Button label={t('intake.section.next')} onPress={() => showSection(next)} />
        ) : (
          <Button
            label={t('intake.section.review')}
            onPress={() => navigation.dispatch(StackActions.replace('IntakeReview'))}
          />
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { gap: spacing.md } }));
