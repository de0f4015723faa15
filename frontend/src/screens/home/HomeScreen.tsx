import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useHomeQuery } from '../../shared/hooks/home';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { AppointmentHero } from './AppointmentHero';
import { HomeHeader } from './HomeHeader';
import { IntakeCard } from './IntakeCard';
import { LatestUpdates } from './LatestUpdates';
import { BillingTile, MessagesTile } from './SummaryTiles';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const homeQuery = useHomeQuery();

  return (
    <Screen header={<HomeHeader home={homeQuery.data} />} onRefresh={homeQuery.refetch}>
      <QueryBoundary query={homeQuery}>
        {(home) => (
          <>
            {home.deletionRequestedAt !== null && (
              <Banner
                tone="warning"
                message={t('home.deletion.message')}
                action={{
                  label: t('home.deletion.action'),
                  onPress: () => navigation.navigate('DeleteAccount'),
                }}
              />
            )}
            <AppointmentHero home={home} />
            {home.intake.status === 'draft' && <IntakeCard intake={home.intake} />}
            <Row wrap gap="md" align="stretch">
              <MessagesTile unreadCount={home.unreadMessageCount} />
              <BillingTile unpaidTotals={home.unpaidTotals} clinicTimeZone={home.clinicTimeZone} />
            </Row>
            <LatestUpdates updates={home.latestUpdates} />
            {/* A submitted questionnaire needs nothing, so it moves below what does. */}
            {home.intake.status === 'submitted' && <IntakeCard intake={home.intake} />}
            <NotificationPrompt />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
