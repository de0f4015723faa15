import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import type { Schemas } from '../../shared/api/types';
import type { useUpdatesQuery } from '../../shared/hooks/updates';

interface UpdateListProps {
  query: ReturnType<typeof useUpdatesQuery>;
  renderUpdate: (update: Schemas['UpdateResponse']) => ReactElement;
  emptyMessage: string;
  emptyAction: ComponentProps<typeof EmptyState>['action'];
}

/** The feed that the patient and the staff share. */
export function UpdateList({ query, renderUpdate, emptyMessage, emptyAction }: UpdateListProps) {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={query}>
      {(updates) => (
        <CardList
          variant="cards"
          items={updates}
          keyExtractor={(update) => update.id}
          renderItem={renderUpdate}
          pagination={query}
          onRefresh={query.refetch}
          empty={
            <EmptyState
              illustration="updates"
              title={t('updates.empty.title')}
              message={emptyMessage}
              action={emptyAction}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
