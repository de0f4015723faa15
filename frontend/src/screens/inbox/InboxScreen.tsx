import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Row } from '../../components/Stack';
import { useInboxCountsQuery, useInboxQuery, type InboxFilter } from '../../shared/hooks/inbox';
import { useDebouncedValue } from '../../shared/hooks/useDebouncedValue';
import { useSession } from '../../shared/stores/session';
import { InboxRow } from './InboxRow';

const SEARCH_DELAY_MS = 250;
const MAX_TERM_LENGTH = 120;

export function InboxScreen() {
  const { t } = useTranslation();
  const { role } = useSession();
  const [searchText, setSearchText] = useState('');
  const [needsReply, setNeedsReply] = useState(false);
  const filter = { term: useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS), needsReply };
  const inboxQuery = useInboxQuery(filter);

  function clearFilter() {
    setSearchText('');
    setNeedsReply(false);
  }

  const header = (
    <ScreenHeader title={t('inbox.title')} trailing={role === 'coordinator' && <InviteButton />}>
      <SearchField
        label={t('inbox.searchLabel')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_TERM_LENGTH}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} scrollable={false}>
      <QueryBoundary query={inboxQuery}>
        {(rows) => (
          <CardList
            items={rows}
            keyExtractor={(row) => row.patientId}
            renderItem={(row) => <InboxRow row={row} />}
            getSectionTitle={(row) => {
              if (row.unreadCount > 0) return t('inbox.sections.unread');
              return rows[0]?.unreadCount ? t('inbox.sections.other') : undefined;
            }}
            pagination={inboxQuery}
            onRefresh={inboxQuery.refetch}
            header={<FilterChips needsReply={needsReply} onChange={setNeedsReply} />}
            empty={<EmptyInbox filter={filter} onClearFilter={clearFilter} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function InviteButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="account-plus-outline"
      variant="secondary"
      label={t('inbox.invite.title')}
      onPress={() => navigation.navigate('InvitePatient')}
    />
  );
}

interface FilterChipsProps {
  needsReply: boolean;
  onChange: (needsReply: boolean) => void;
}

function FilterChips({ needsReply, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const count = useInboxCountsQuery().data?.needsReplyCount;
  return (
    <Row wrap role="radiogroup" aria-label={t('inbox.filters.label')}>
      <Chip
        role="radio"
        label={t('inbox.filters.all')}
        selected={!needsReply}
        onPress={() => onChange(false)}
      />
      <Chip
        role="radio"
        label={
          count ? t('inbox.filters.needsReplyCount', { count }) : t('inbox.filters.needsReply')
        }
        selected={needsReply}
        onPress={() => onChange(true)}
      />
    </Row>
  );
}

function EmptyInbox({ filter, onClearFilter }: { filter: InboxFilter; onClearFilter: () => void }) {
  const { t } = useTranslation();
  if (filter.term === '' && !filter.needsReply) {
    return (
      <EmptyState
        illustration="people"
        title={t('inbox.empty.title')}
        message={t('inbox.empty.message')}
      />
    );
  }
  const section = filter.term === '' ? 'noneNeedReply' : 'noMatches';
  return (
    <EmptyState
      illustration={filter.term === '' ? 'messages' : 'search'}
      title={t(`inbox.${section}.title`)}
      message={t(`inbox.${section}.message`)}
      action={{ label: t('inbox.showAll'), variant: 'secondary', onPress: onClearFilter }}
    />
  );
}
