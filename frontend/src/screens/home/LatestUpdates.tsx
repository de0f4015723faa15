import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { StatusBadge } from '../../components/StatusBadge';
import type { Schemas } from '../../shared/api/types';
import { useMarkUpdatesReadMutation } from '../../shared/hooks/updates';
import { openPatientLink } from '../../shared/links';
import { getUpdateIcon, useUpdateByline } from '../updates/presentation';

type Update = Schemas['UpdateResponse'];

export function LatestUpdates({ updates }: { updates: Update[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAllAction = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate('Updates'),
  };

  return (
    <>
      <SectionHeading
        title={t('home.updates.title')}
        action={updates.length > 0 ? seeAllAction : undefined}
      />
      <RowGroup>
        {updates.map((update) => (
          <UpdateRow key={update.id} update={update} />
        ))}
        {updates.length === 0 && (
          <ListRow
            icon="bell-outline"
            tone="neutral"
            title={t('updates.empty.title')}
            subtitle={t('updates.empty.message')}
          />
        )}
      </RowGroup>
    </>
  );
}

function UpdateRow({ update }: { update: Update }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkUpdatesReadMutation(update.patientId);
  const isUnread = update.readAt === null;

  // A post's own text is in the feed, while an event is fully described by its item.
  function openUpdate() {
    if (update.isPost || update.link === null) return navigation.navigate('Updates');
    if (isUnread) markRead([update.id]);
    openPatientLink(update.link);
  }

  return (
    <ListRow
      icon={getUpdateIcon(update)}
      title={update.title}
      subtitle={useUpdateByline(update)}
      trailing={isUnread && <StatusBadge tone="primary" label={t('updates.new')} />}
      onPress={openUpdate}
    />
  );
}
