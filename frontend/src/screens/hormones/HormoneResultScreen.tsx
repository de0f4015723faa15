import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useHormoneResult, type HormoneResult } from '../../shared/hooks/hormones';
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
  const [overlay, setOverlay] = useState<'edit' | 'delete' | 'remove' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function finishDeletion() {
    showToast(t('hormones.deletion.done'));
    navigation.goBack();
  }

  function renderActions(result: HormoneResult) {
    if (result.removedAt) return null;
    if (role === 'doctor') {
      return (
        <>
          {!result.verifiedBy && <VerifyButton result={result} />}
          <Button
            variant="dangerSoft"
            label={t('hormones.removal.action')}
            onPress={() => setOverlay('remove')}
          />
        </>
      );
    }
    if (role !== 'patient' || result.verifiedBy) return null;
    return (
      <>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('common.actions.edit')}
          onPress={() => setOverlay('edit')}
        />
        <Button
          variant="dangerSoft"
          icon="trash-can-outline"
          label={t('common.actions.delete')}
          onPress={() => setOverlay('delete')}
        />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('hormones.detail.title')} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(result) => (
          <>
            <ResultDetails result={result} />
            {renderActions(result)}
            {overlay === 'edit' && (
              <HormoneResultSheet
                patientId={result.patientId}
                marker={result.marker}
                result={result}
                onClose={closeOverlay}
              />
            )}
            {overlay === 'remove' && <RemoveResultSheet result={result} onClose={closeOverlay} />}
            <ConfirmDialog
              destructive
              requiresConnection
              visible={overlay === 'delete'}
              title={t('hormones.deletion.title')}
              message={t('hormones.deletion.message')}
              confirmLabel={t('common.actions.delete')}
              busy={deletion.isPending}
              error={deletion.error}
              onConfirm={() => deletion.mutate(result, { onSuccess: finishDeletion })}
              onCancel={closeOverlay}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
