import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatDate } from '../../shared/format/dateTime';
import { useCurrentUser } from '../../shared/hooks/currentUser';
import { useCancelDeletionMutation, useDeletionQuery } from '../../shared/hooks/privacy';
import { useActivityStore } from '../../shared/stores/activity';

/** Offers to cancel a pending deletion, once after each sign-in or launch. */
export function DeletionOffer() {
  const patient = useCurrentUser().data?.patient;
  return patient ? <InitialOffer isPending={patient.deletionRequestedAt !== null} /> : null;
}

/** Only the first value of `isPending` counts, so a request made just now brings no offer. */
function InitialOffer({ isPending }: { isPending: boolean }) {
  const isLocked = useActivityStore((state) => state.isLocked);
  const [isOpen, setIsOpen] = useState(isPending);
  return isOpen && !isLocked ? <OfferDialog onClose={() => setIsOpen(false)} /> : null;
}

function OfferDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { data: deletion } = useDeletionQuery();
  const cancelDeletion = useCancelDeletionMutation();
  if (!deletion?.requestedAt) return null;

  return (
    <ConfirmDialog
      visible
      title={t('privacy.deletion.offerTitle')}
      message={t('privacy.deletion.offerMessage', { date: formatDate(deletion.purgeAt, 'long') })}
      confirmLabel={t('privacy.deletion.keep')}
      cancelLabel={t('privacy.deletion.offerDecline')}
      mutation={cancelDeletion}
      onConfirm={() => cancelDeletion.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
