import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { VerifyResponse } from '../../shared/hooks/auth';
import { expireSession, signIn } from '../../shared/session/lifecycle';
import { setLocked } from '../../shared/stores/activity';
import { useSession } from '../../shared/stores/session';
import { CodeEntryForm } from '../auth/CodeEntryForm';
import { HelpButton } from '../auth/HelpButton';

export function UnlockCodeScreen({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const { userId } = useSession();

  async function handleVerified(response: VerifyResponse) {
    // The account was deleted, or its address was changed, after the code was sent.
    if (response.userId !== userId) return expireSession();
    await signIn(response);
    setLocked(false);
  }

  // The header's own back button needs a navigator, and the lock is outside it.
  const backButton = (
    <IconButton icon="chevron-left" label={t('common.actions.back')} onPress={onBack} />
  );
  return (
    <Screen
      header={<ScreenHeader variant="compact" title={t('lock.codeTitle')} leading={backButton} />}
      offlineMessage={t('lock.offline')}
    >
      <CodeEntryForm email={email} onVerified={handleVerified} />

      <HelpButton />
    </Screen>
  );
}
