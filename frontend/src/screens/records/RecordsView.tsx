import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRouteParams } from '../../shared/navigation';
import { useSession, type Session } from '../../shared/stores/session';
import { CycleSheet } from '../cycles/CycleSheet';
import { CycleTimeline } from '../cycles/CycleTimeline';
import { AddDocumentFlow } from '../documents/AddDocumentFlow';
import { DocumentList } from '../documents/DocumentList';
import { uploadDocument } from '../documents/uploadDocument';
import { HormoneHistory } from '../hormones/HormoneHistory';
import { HormoneResultSheet } from '../hormones/HormoneResultSheet';
import type { RecordsSegment, RecordsTabParams } from './routes';

const SEGMENTS = ['documents', 'hormones', 'cycles'] as const;

const ROLES_THAT_ADD: Record<RecordsSegment, Session['role'][]> = {
  documents: ['patient', 'doctor', 'coordinator'],
  hormones: ['patient', 'doctor'],
  cycles: ['doctor'],
};

interface RecordsViewProps {
  patientId: string;
  headerVariant: 'large' | 'back';
  subtitle?: string;
}

/** The three segments. The selection lives in the route's params, so that a link can change it. */
export function RecordsView({ patientId, headerVariant, subtitle }: RecordsViewProps) {
  const { t } = useTranslation();
  const { role } = useSession();
  const navigation = useNavigation<NavigationProp<{ Records: RecordsTabParams }, 'Records'>>();
  const { segment = 'documents', marker = 'AMH' } = useRouteParams<'Records'>() ?? {};
  const [openForm, setOpenForm] = useState<RecordsSegment | null>(null);
  const onAdd = ROLES_THAT_ADD[segment].includes(role) ? () => setOpenForm(segment) : undefined;
  const closeForm = () => setOpenForm(null);

  const header = (
    <ScreenHeader
      variant={headerVariant}
      title={t('records.title')}
      subtitle={subtitle}
      trailing={
        onAdd && (
          <IconButton
            icon="plus"
            variant="secondary"
            label={t(`records.add.${segment}`)}
            onPress={onAdd}
          />
        )
      }
    >
      <SegmentedControl
        label={t('records.segmentsLabel')}
        options={SEGMENTS.map((value) => ({ value, label: t(`records.segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
    </ScreenHeader>
  );

  return (
    <Screen
      scrollable={false}
      header={header}
      offlineMessage={segment === 'documents' ? t('documents.offline') : undefined}
    >
      {segment === 'documents' && <DocumentList patientId={patientId} onAdd={onAdd} />}
      {segment === 'hormones' && (
        <HormoneHistory
          patientId={patientId}
          marker={marker}
          onMarkerChange={(value) => navigation.setParams({ marker: value })}
          onAdd={onAdd}
        />
      )}
      {segment === 'cycles' && <CycleTimeline patientId={patientId} onAdd={onAdd} />}

      {openForm === 'documents' && (
        <AddDocumentFlow
          patientId={patientId}
          title={t('records.add.documents')}
          submitLabel={t('documents.form.upload')}
          onSubmit={(draft) => uploadDocument(patientId, draft)}
          onClose={closeForm}
        />
      )}
      {openForm === 'hormones' && (
        <HormoneResultSheet
          patientId={patientId}
          marker={marker}
          onSaved={(result) => navigation.setParams({ marker: result.marker })}
          onClose={closeForm}
        />
      )}
      {openForm === 'cycles' && <CycleSheet patientId={patientId} onClose={closeForm} />}
    </Screen>
  );
}
