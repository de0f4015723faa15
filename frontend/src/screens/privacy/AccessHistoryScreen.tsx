import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatDayLabel } from '../../shared/format/dateTime';
import { useAccessHistoryQuery } from '../../shared/hooks/privacy';
import { AccessGroupCard } from './AccessGroupCard';

export function AccessHistoryScreen() {
  const { t } = useTranslation();
  const query = useAccessHistoryQuery();

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader variant="back" title={t('privacy.history.title')} />}
    >
      <QueryBoundary query={query}>
        {(groups) => (
          <CardList
            variant="cards"
            items={groups}
            keyExtractor={(group) => group.id}
            // The key resets the expanded state when the list recycles a cell.
            renderItem={(group) => <AccessGroupCard key={group.id} group={group} />}
            getSectionTitle={(group) => formatDayLabel(group.day)}
            pagination={query}
            onRefresh={query.refetch}
            header={<Banner icon="shield-check-outline" message={t('privacy.history.intro')} />}
            empty={
              <EmptyState
                illustration="lock"
                title={t('privacy.history.emptyTitle')}
                message={t('privacy.history.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
