import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { VerifyResponse } from '../../shared/hooks/auth';
import { signIn } from '../../shared/session/lifecycle';
import { CodeEntryForm } from './CodeEntryForm';
import { HelpButton } from './HelpButton';
import type { AuthScreenProps } from './routes';

export function CodeEntryScreen({ navigation, route }: AuthScreenProps<'CodeEntry'>) {
  const { t } = useTranslation();

  async function handleVerified(response: VerifyResponse) {
    if (response.role !== null) return signIn(response);
    navigation.replace('Register', {
      registrationToken: response.token,
      invitedName: response.invitedName,
    });
  }

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('auth.code.title')} />}
      offlineMessage={t('auth.welcome.offline')}
    >
      <CodeEntryForm email={route.params.email} onVerified={handleVerified} />

      <HelpButton />
    </Screen>
  );
}
