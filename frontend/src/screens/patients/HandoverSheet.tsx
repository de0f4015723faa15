import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Field } from '../../components/Field';
import { QueryBoundary } from '../../components/QueryBoundary';
import { showToast } from '../../components/Toast';
import { useHandoverMutation, useStaffQuery, type StaffRole } from '../../shared/hooks/patients';
import { navigateToTab } from '../../shared/navigation';
import { PatientIdentity } from './PatientIdentity';

interface HandoverSheetProps {
  patientId: string;
  role: StaffRole;
  currentMemberId: string | undefined;
  onClose: () => void;
}

export function HandoverSheet({ patientId, role, currentMemberId, onClose }: HandoverSheetProps) {
  const { t } = useTranslation();
  const staffQuery = useStaffQuery();
  const handover = useHandoverMutation(patientId);
  const [staffId, setStaffId] = useState<string>();
  const candidates = (staffQuery.data ?? []).filter(
    (member) => member.role === role && member.id !== currentMemberId,
  );
  const label = t(`patients.handover.choice.${role}`);

  function finishHandover() {
    showToast(t('patients.handover.done'));
    onClose();
    if (role === 'coordinator') navigateToTab('Inbox');
  }

  return (
    <BottomSheet
      visible
      title={t(`patients.careTeam.changeLabel.${role}`)}
      busy={handover.isPending}
      onClose={onClose}
      footer={
        candidates.length > 0 && (
          <>
            <ErrorBanner error={handover.error} />
            <Button
              label={t('patients.handover.confirm')}
              busy={handover.isPending}
              disabled={staffId === undefined}
              disabledReason={t('patients.handover.choiceRequired')}
              requiresConnection
              onPress={() => {
                if (staffId) handover.mutate({ role, staffId }, { onSuccess: finishHandover });
              }}
            />
          </>
        )
      }
    >
      <PatientIdentity patientId={patientId} />
      <QueryBoundary query={staffQuery}>
        {() =>
          candidates.length === 0 ? (
            <EmptyState
              illustration="people"
              title={t('patients.handover.emptyTitle')}
              message={t('patients.handover.emptyMessage')}
            />
          ) : (
            <>
              <Banner tone="warning" message={t(`patients.handover.consequence.${role}`)} />
              <Field label={label}>
                <View role="radiogroup" aria-label={label}>
                  {candidates.map(({ id, fullName }) => (
                    <ChoiceRow
                      key={id}
                      role="radio"
                      label={fullName}
                      checked={id === staffId}
                      onPress={() => setStaffId(id)}
                    />
                  ))}
                </View>
              </Field>
            </>
          )
        }
      </QueryBoundary>
    </BottomSheet>
  );
}
