import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../shared/format/dateTime';
import type { HormoneResult } from '../../shared/hooks/hormones';
import { useSession } from '../../shared/stores/session';
import { StaffFormIdentity } from '../records/StaffFormIdentity';
import { formatResult } from './format';
import { ResultBadge } from './ResultBadge';
import { ResultValue } from './ResultValue';

export function ResultDetails({ result }: { result: HormoneResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPatient = useSession().role === 'patient';
  const { marker, source, documentId, documentTitle, removedAt, verifiedByName } = result;
  const otherUnit = result.displayValues.find(({ unit }) => unit !== result.unit)?.unit;

  return (
    <>
      <StaffFormIdentity patientId={result.patientId} />
      {removedAt && (
        <Banner
          tone="warning"
          title={t('hormones.detail.removedTitle', { date: formatDate(removedAt, 'long') })}
          message={result.removalReason ?? undefined}
        />
      )}
      <Card>
        <Stack gap="xxs">
          <Row wrap justify="space-between">
            <Text role="heading" variant="heading">
              {marker}
            </Text>
            <ResultBadge result={result} />
          </Row>
          <Text variant="label" color="textMuted">
            {t(`hormones.markers.${marker}`)}
          </Text>
        </Stack>
        <Stack gap="xxs">
          <ResultValue result={result} />
          {marker === 'AMH' && (
            <Text variant="label" color="textMuted">
              {t('hormones.detail.alternative', { value: formatResult(result, otherUnit) })}
            </Text>
          )}
        </Stack>
      </Card>
      <RowGroup>
        <DetailRow label={t('hormones.detail.date')} value={formatDate(result.takenOn, 'long')} />
        <DetailRow label={t('hormones.detail.source')} value={t(`hormones.sources.${source}`)} />
        {verifiedByName && (
          <DetailRow
            label={t(`hormones.detail.${source === 'clinic' ? 'addedBy' : 'verifiedBy'}`)}
            value={verifiedByName}
          />
        )}
        {documentId && documentTitle && (
          <ListRow
            icon="file-document-outline"
            title={documentTitle}
            subtitle={t('hormones.detail.report')}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        )}
      </RowGroup>
      {isPatient && !removedAt && (
        <Banner
          message={t(
            result.verifiedBy
              ? 'hormones.chart.patientNote'
              : 'hormones.detail.awaitingVerification',
          )}
        />
      )}
    </>
  );
}
