import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOpenPage } from '../../shared/hooks/useOpenPage';

export function HelpButton() {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return <Button variant="text" label={t('auth.help')} onPress={() => openPage('/help')} />;
}
