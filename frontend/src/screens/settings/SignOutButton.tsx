import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useUnsentCount } from '../../shared/offline/outboxes';
import { signOut } from '../../shared/session/lifecycle';

/** Asks first, and warns with the number of unsent items that signing out would delete. */
export function SignOutButton({ variant }: { variant: 'secondary' | 'text' }) {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const hasUnsentItems = unsentCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        label={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t(`settings.signOut.${hasUnsentItems ? 'confirmUnsent' : 'action'}`)}
        cancelLabel={t('settings.signOut.cancel')}
        destructive={hasUnsentItems}
        onConfirm={() => void signOut()}
        onCancel={() => setIsConfirming(false)}
      >
        {hasUnsentItems && (
          <Banner
            tone="warning"
            title={t('settings.signOut.unsentTitle', { count: unsentCount })}
            message={t('settings.signOut.unsentMessage')}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
