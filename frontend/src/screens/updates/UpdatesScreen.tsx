import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusBadge } from '../../components/StatusBadge';
import { useUpdatesQuery } from '../../shared/hooks/updates';
import { openPatientLink } from '../../shared/links';
import { navigateToTab } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { UpdateCard } from './UpdateCard';
import { useNewUpdateIds } from './useNewUpdateIds';

export function UpdatesScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const updatesQuery = useUpdatesQuery(userId);
  const newIds = useNewUpdateIds(userId, updatesQuery.data);

  return (
    <Screen scrollable={false} header={<ScreenHeader variant="back" title={t('updates.title')} />}>
      <QueryBoundary query={updatesQuery}>
        {(updates) => (
          <CardList
            variant="cards"
            items={updates}
            keyExtractor={(update) => update.id}
            renderItem={(update) => (
              <UpdateCard
                update={update}
                badge={
                  newIds.has(update.id) && <StatusBadge tone="primary" label={t('updates.new')} />
                }
                onOpenLink={openPatientLink}
              />
            )}
            pagination={updatesQuery}
            onRefresh={updatesQuery.refetch}
            empty={
              <EmptyState
                illustration="updates"
                title={t('updates.empty.title')}
                message={t('updates.empty.message')}
                action={{
                  label: t('updates.empty.action'),
                  variant: 'secondary',
                  onPress: () => navigateToTab('Messages'),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
