import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { Schemas } from '../../shared/api/types';
import { useIntakeQuery } from '../../shared/hooks/intake';
import { i18n } from '../../shared/i18n';
import { useSession } from '../../shared/stores/session';

type Intake = Schemas['IntakeProgress'];

const SECONDS_PER_QUESTION = 20;

function describeProgress({ status, percent, remainingQuestionCount }: Intake): string {
  if (status === 'submitted') return i18n.t('home.intake.submitted');
  if (percent === 100) return i18n.t('home.intake.readyToSubmit');
  const count = Math.ceil((remainingQuestionCount * SECONDS_PER_QUESTION) / 60);
  return i18n.t(percent === 0 ? 'home.intake.notStarted' : 'home.intake.remaining', { count });
}

export function IntakeCard({ intake }: { intake: Intake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { percent, status } = intake;
  // Loads a draft in the background, so that it can be opened and answered offline.
  useIntakeQuery(useSession().userId, { enabled: status === 'draft' });

  return (
    <Card onPress={() => navigation.navigate('Intake')}>
      <CardHeading
        icon={status === 'draft' ? 'clipboard-text-outline' : 'clipboard-check-outline'}
        title={t('home.intake.title')}
        subtitle={describeProgress(intake)}
        trailing={
          <Text variant="heading" color="primary">
            {t('home.intake.percent', { percent })}
          </Text>
        }
      />
      {status === 'draft' && (
        <ProgressBar percent={percent} label={t('home.intake.progressLabel')} />
      )}
    </Card>
  );
}
