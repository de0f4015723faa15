import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeleteRow } from '../../components/DeleteRow';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHormoneResult } from '../../shared/hooks/hormones';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { HormoneResultSheet } from './HormoneResultSheet';
import { RemoveResultSheet } from './RemoveResultSheet';
import { ResultDetails } from './ResultDetails';
import { VerifyButton } from './VerifyButton';

export function HormoneResultScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();
  const { query, deletion } = useHormoneResult(useRouteParams<'HormoneResult'>().resultId);
  const [openSheet, setOpenSheet] = useState<'edit' | 'remove' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const currentResult = query.data?.removedAt ? undefined : query.data;
  const isUnverified = currentResult !== undefined && !currentResult.verifiedBy;
  const isEditable = isUnverified && role === 'patient';

  function renderFooter() {
    if (isUnverified && role === 'doctor') return <VerifyButton result={currentResult} />;
    if (!isEditable) return null;
    return (
      <Button
        requiresConnection
        icon="pencil-outline"
        label={t('hormones.form.editTitle')}
        onPress={() => setOpenSheet('edit')}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('hormones.detail.title')} />}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(result) => (
          <>
            <ResultDetails result={result} />
            {isEditable && (
              <RowGroup>
                <DeleteRow
                  text={t('hormones.deletion', { returnObjects: true })}
                  mutation={deletion}
                  onDeleted={navigation.goBack}
                />
              </RowGroup>
            )}
            {currentResult && role === 'doctor' && (
              <RowGroup>
                <ListRow
                  icon="cancel"
                  tone="danger"
                  title={t('hormones.removal.action')}
                  hasChevron={false}
                  onPress={() => setOpenSheet('remove')}
                />
              </RowGroup>
            )}
            {openSheet === 'edit' && (
              <HormoneResultSheet
                patientId={result.patientId}
                marker={result.marker}
                result={result}
                onClose={closeSheet}
              />
            )}
            {openSheet === 'remove' && <RemoveResultSheet result={result} onClose={closeSheet} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
