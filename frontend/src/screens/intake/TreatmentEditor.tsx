import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { SectionHeading } from '../../components/SectionHeading';
import type { Intake, PriorTreatment } from '../../shared/hooks/intake';
import { TreatmentRows } from './TreatmentRows';
import { TreatmentSheet } from './TreatmentSheet';

export function TreatmentEditor({ intake }: { intake: Intake }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ treatment?: PriorTreatment }>();
  const treatments = intake.priorTreatments;

  return (
    <>
      <Divider />
      <SectionHeading
        size="small"
        title={t('intake.treatments.title')}
        subtitle={t('intake.treatments.hint')}
      />
      <TreatmentRows treatments={treatments} onPress={(treatment) => setSheet({ treatment })} />
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        label={t(treatments.length > 0 ? 'intake.treatments.addAnother' : 'intake.treatments.add')}
        onPress={() => setSheet({})}
      />
      {sheet && (
        <TreatmentSheet
          patientId={intake.patientId}
          treatment={sheet.treatment}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
