import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  applyUnsentEdits,
  useIntakeEdits,
  useIntakeQuery,
  type Intake,
} from '../../shared/hooks/intake';
import { useSession } from '../../shared/stores/session';
import { SubmittedIntake } from './SubmittedIntake';

/**
 * Loads the signed-in patient's intake, and renders `children` with the unsent edits applied.
 * Once it is submitted, on any device, the stack returns to the read-only view.
 */
export function DraftBoundary({ children }: { children: (draft: Intake) => ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const query = useIntakeQuery(useSession().userId);
  const edits = useIntakeEdits();
  const intake = query.data;
  const isSubmitted = intake?.status === 'submitted';

  useEffect(() => {
    if (isSubmitted && routeName !== 'Intake') navigation.dispatch(StackActions.popTo('Intake'));
  }, [isSubmitted, navigation, routeName]);

  if (intake?.status === 'draft') return children(applyUnsentEdits(intake, edits));
  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('intake.title')} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>{(data) => <SubmittedIntake intake={data} />}</QueryBoundary>
    </Screen>
  );
}
