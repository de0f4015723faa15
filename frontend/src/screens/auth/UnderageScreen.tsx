import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { AuthScreenProps } from './routes';

export function UnderageScreen({ navigation }: AuthScreenProps<'Underage'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader variant="back" title={t('auth.register.title')} />}>
      <EmptyState
        illustration="people"
        title={t('auth.underage.title')}
        message={t('auth.underage.message')}
      />
      <Banner tone="primary" icon="heart-outline" message={t('auth.underage.advice')} />
      <Button label={t('auth.underage.leave')} onPress={navigation.popToTop} />
      <Button variant="text" label={t('auth.underage.correct')} onPress={navigation.goBack} />
    </Screen>
  );
}
