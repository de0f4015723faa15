import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import type { Intake, Section } from '../../shared/hooks/intake';
import { DraftBoundary } from './DraftBoundary';
import { DraftHeader } from './DraftHeader';
import { RefusedEdits } from './RefusedEdits';
import { getAnswerValue, getProgress, getVisibleSections } from './visibility';

export function IntakeScreen() {
  return <DraftBoundary>{(draft) => <SectionOverview draft={draft} />}</DraftBoundary>;
}

function SectionOverview({ draft }: { draft: Intake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = getVisibleSections(draft);
  const { percent, answeredCount, requiredCount, missingIds } = getProgress(
    sections,
    draft.answers,
  );
  const nextSection = sections.find(({ questions }) =>
    questions.some(({ id }) => missingIds.includes(id)),
  );
  const openSection = ({ id }: Section) => navigation.navigate('IntakeSection', { sectionId: id });
  const openReview = () => navigation.navigate('IntakeReview');

  return (
    <Screen
      header={<DraftHeader title={t('intake.title')} percent={percent} />}
      offlineMessage={t('intake.offline')}
      footer={
        nextSection ? (
          <Button
            label={t(answeredCount > 0 ? 'common.actions.continue' : 'intake.overview.start')}
            onPress={() => openSection(nextSection)}
          />
        ) : (
          <Button label={t('intake.review.title')} onPress={openReview} />
        )
      }
    >
      <RefusedEdits />
      {draft.submittedAt !== null && (
        <Banner
          tone="primary"
          icon="pencil-outline"
          title={t('intake.overview.reopenedTitle')}
          message={t('intake.overview.reopenedMessage')}
        />
      )}
      <Card variant="hero">
        <Stack gap="xs">
          <Text role="heading" variant="heading" color="onHero">
            {t(nextSection ? 'intake.overview.heading' : 'intake.overview.completeHeading')}
          </Text>
          <Text variant="label" color="onHeroMuted">
            {t(nextSection ? 'intake.overview.message' : 'intake.overview.completeMessage')}
          </Text>
        </Stack>
        <Row accessible align="baseline" wrap>
          <Text variant="title" color="onHero">
            {t('intake.overview.percent', { percent })}
          </Text>
          <Text variant="label" color="onHeroMuted">
            {t('intake.overview.requiredProgress', { answeredCount, requiredCount })}
          </Text>
        </Row>
      </Card>
      <SectionHeading size="small" title={t('intake.overview.sections')} />
      <RowGroup>
        {sections.map((section, index) => (
          <SectionRow
            key={section.id}
            section={section}
            sectionNumber={index + 1}
            answers={draft.answers}
            onPress={() => openSection(section)}
          />
        ))}
      </RowGroup>
      {nextSection && (
        <RowGroup>
          <ListRow
            icon="clipboard-text-outline"
            title={t('intake.review.title')}
            subtitle={t('intake.overview.reviewSubtitle')}
            onPress={openReview}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

interface SectionRowProps {
  section: Section;
  sectionNumber: number;
  answers: Intake['answers'];
  onPress: () => void;
}

function SectionRow({ section, sectionNumber, answers, onPress }: SectionRowProps) {
  const { t } = useTranslation();
  const { title, questions } = section;
  const count = questions.length;
  const answeredCount = questions.filter(({ id }) => getAnswerValue(answers, id) !== null).length;
  const missingCount = getProgress([section], answers).missingIds.length;

  if (answeredCount === 0) {
    const subtitle = t('intake.overview.questionCount', { count });
    const leading = (
      <Tile tone="neutral">
        <Text variant="heading" color="textMuted">
          {sectionNumber}
        </Text>
      </Tile>
    );
    return <ListRow {...{ leading, title, subtitle, onPress }} />;
  }
  if (missingCount > 0) {
    const subtitle = t('intake.overview.missingCount', { count: missingCount });
    return <ListRow icon="circle-half-full" tone="primary" {...{ title, subtitle, onPress }} />;
  }
  const subtitle = t('intake.overview.answeredCount', { answeredCount, count });
  return <ListRow icon="check" tone="success" {...{ title, subtitle, onPress }} />;
}
