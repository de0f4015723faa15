import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusBadge } from '../../components/StatusBadge';
import { useUpdatesQuery } from '../../shared/hooks/updates';
import { openPatientLink } from '../../shared/links';
import { navigateToTab } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { UpdateCard } from './UpdateCard';
import { UpdateList } from './UpdateList';
import { useNewUpdateIds } from './useNewUpdateIds';

export function UpdatesScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const updatesQuery = useUpdatesQuery(userId);
  const newIds = useNewUpdateIds(userId, updatesQuery.data);

  return (
    <Screen scrollable={false} header={<ScreenHeader variant="back" title={t('updates.title')} />}>
      <UpdateList
        query={updatesQuery}
        renderUpdate={(update) => (
          <UpdateCard
            update={update}
            badge={newIds.has(update.id) && <StatusBadge tone="primary" label={t('updates.new')} />}
            onOpenLink={openPatientLink}
          />
        )}
        emptyMessage={t('updates.empty.message')}
        emptyAction={{
          label: t('updates.empty.action'),
          variant: 'secondary',
          onPress: () => navigateToTab('Messages'),
        }}
      />
    </Screen>
  );
}
