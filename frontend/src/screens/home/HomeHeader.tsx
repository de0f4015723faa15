import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import type { Schemas } from '../../shared/api/types';
import { toZonedMoment } from '../../shared/format/dateTime';
import { getFirstName } from '../../shared/format/names';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;
/** A longer name would be truncated in the large title. */
const MAX_LARGE_NAME_LENGTH = 8;

function getDayPeriod() {
  const hour = toZonedMoment(Date.now()).hour();
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** Settings and Updates stay reachable while `home` is loading or has failed to load. */
export function HomeHeader({ home }: { home: Schemas['HomeResponse'] | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greeting = useTimeDependentText(() => t(`home.greeting.${getDayPeriod()}`));
  const unreadCount = home?.unreadUpdateCount ?? 0;
  const title = home ? getFirstName(home.fullName) : t('home.title');
  const openSettings = () => navigation.navigate('PatientSettings');

  const settingsButton = home ? (
    <Touchable aria-label={t('home.settingsLabel')} onPress={openSettings}>
      <Avatar name={home.fullName} />
    </Touchable>
  ) : (
    <IconButton
      icon="account-outline"
      variant="secondary"
      label={t('home.settingsLabel')}
      onPress={openSettings}
    />
  );

  return (
    <ScreenHeader
      overline={home && greeting}
      variant={title.length > MAX_LARGE_NAME_LENGTH ? 'compact' : 'large'}
      title={title}
      titleLines={1}
      leading={settingsButton}
      trailing={
        <IconButton
          icon="bell-outline"
          hasDot={unreadCount > 0}
          label={
            unreadCount > 0
              ? t('home.unreadUpdatesLabel', { count: unreadCount })
              : t('home.updatesLabel')
          }
          onPress={() => navigation.navigate('Updates')}
        />
      }
    />
  );
}
