import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../shared/format/dateTime';
import type { HormoneResult, Unit } from '../../shared/hooks/hormones';
import { useSession } from '../../shared/stores/session';
import { HormoneChart } from './HormoneChart';
import { UNITS } from './resultForm';
import { ResultValue } from './ResultValue';

interface ChartCardProps {
  /** One marker's results, latest first. */
  results: HormoneResult[];
  selected: HormoneResult;
  unit: Unit;
  onUnitChange: (unit: Unit) => void;
  onSelect: (resultId: string) => void;
}

export function ChartCard({ results, selected, unit, onUnitChange, onSelect }: ChartCardProps) {
  const { t } = useTranslation();
  const isPatient = useSession().role === 'patient';
  const date = formatDate(selected.takenOn);
  const notes = [
    results.some((result) => !result.verifiedBy) && t('hormones.chart.unverifiedNote'),
    isPatient && t('hormones.chart.patientNote'),
  ].filter(Boolean);

  return (
    <Card>
      <Text role="heading" variant="labelStrong">
        {t(`hormones.markers.${selected.marker}`)}
      </Text>
      <Row wrap justify="space-between">
        <Stack accessible aria-live="polite" gap="xxs">
          <Text variant="label" color="textMuted">
            {selected === results[0] ? t('hormones.chart.latest', { date }) : date}
          </Text>
          <ResultValue result={selected} unit={unit} />
        </Stack>
        {selected.marker === 'AMH' && (
          <SegmentedControl
            isCompact
            label={t('hormones.chart.unitLabel')}
            options={UNITS.AMH.map((value) => ({ value, label: value }))}
            value={unit}
            onChange={onUnitChange}
          />
        )}
      </Row>
      <HormoneChart results={results} selectedId={selected.id} unit={unit} onSelect={onSelect} />
      {notes.length > 0 && (
        <Text variant="label" color="textMuted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
