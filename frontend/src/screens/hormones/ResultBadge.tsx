import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import type { HormoneResult } from '../../shared/hooks/hormones';

/** The clinic's own results have no badge. */
export function ResultBadge({ result }: { result: HormoneResult }) {
  const { t } = useTranslation();
  if (result.removedAt) return <StatusBadge label={t('hormones.badges.removed')} />;
  if (!result.verifiedBy) {
    return <StatusBadge tone="warning" label={t('hormones.badges.unverified')} />;
  }
  if (result.source === 'clinic') return null;
  return <StatusBadge tone="success" icon="check" label={t('hormones.badges.verified')} />;
}
