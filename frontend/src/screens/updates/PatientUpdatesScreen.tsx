import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusBadge } from '../../components/StatusBadge';
import { showToast } from '../../components/Toast';
import type { Schemas } from '../../shared/api/types';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useUpdatesQuery, useWithdrawPostMutation } from '../../shared/hooks/updates';
import { openStaffLink } from '../../shared/links';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { UpdateCard } from './UpdateCard';
import { UpdateList } from './UpdateList';

type Update = Schemas['UpdateResponse'];

/** One patient's feed, as their care team sees it. */
export function PatientUpdatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patientId } = useRouteParams<'PatientUpdates'>();
  const { data: patient } = usePatientQuery(patientId);
  const updatesQuery = useUpdatesQuery(patientId);
  const [postToWithdraw, setPostToWithdraw] = useState<Update | null>(null);
  const composeAction = {
    icon: 'plus',
    label: t('updates.compose.title'),
    onPress: () => navigation.navigate('ComposeUpdate', { patientId }),
  } as const;

  const header = (
    <ScreenHeader
      variant="back"
      title={t('updates.title')}
      subtitle={patient?.fullName}
      trailing={
        !!updatesQuery.data?.length && <IconButton variant="secondary" {...composeAction} />
      }
    />
  );

  return (
    <Screen scrollable={false} header={header}>
      <UpdateList
        query={updatesQuery}
        renderUpdate={(update) => (
          <StaffUpdateCard update={update} onWithdraw={() => setPostToWithdraw(update)} />
        )}
        emptyMessage={t('updates.empty.staffMessage')}
        emptyAction={composeAction}
      />
      {postToWithdraw && (
        <WithdrawDialog post={postToWithdraw} onClose={() => setPostToWithdraw(null)} />
      )}
    </Screen>
  );
}

function StaffUpdateCard({ update, onWithdraw }: { update: Update; onWithdraw: () => void }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isOwnPost = update.isPost && update.authorId === userId;

  return (
    <UpdateCard
      update={update}
      badge={
        update.readAt ? (
          <StatusBadge label={t('updates.read')} />
        ) : (
          <StatusBadge tone="primary" label={t('updates.unread')} />
        )
      }
      action={
        isOwnPost && (
          <Button
            variant="text"
            icon="undo"
            label={t('updates.withdraw.action')}
            onPress={onWithdraw}
          />
        )
      }
      onOpenLink={(link) => openStaffLink(link, update.patientId)}
    />
  );
}

function WithdrawDialog({ post, onClose }: { post: Update; onClose: () => void }) {
  const { t } = useTranslation();
  const mutation = useWithdrawPostMutation(post.patientId);

  function withdrawPost() {
    mutation.mutate(post.id, {
      onSuccess: () => {
        showToast(t('updates.withdraw.done'));
        onClose();
      },
    });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('updates.withdraw.title')}
      message={t(post.readAt ? 'updates.withdraw.readMessage' : 'updates.withdraw.message', {
        title: post.title,
      })}
      confirmLabel={t('updates.withdraw.action')}
      mutation={mutation}
      onConfirm={withdrawPost}
      onCancel={onClose}
    />
  );
}
