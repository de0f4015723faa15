import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormChipGroup, FormDateField } from '../../components/FormFields';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { getDateKey } from '../../shared/format/dateTime';
import { useInvoice, useSaveDraftMutation, type Invoice } from '../../shared/hooks/billing';
import { useRouteParams } from '../../shared/navigation';
import { PatientIdentity } from '../patients/PatientIdentity';
import { ActionPair } from './ActionPair';
import { AmountRow } from './AmountRow';
import { CURRENCIES, getInitialValues, invoiceFormSchema, sumLines } from './invoiceForm';
import { InvoiceLineFields } from './InvoiceLineFields';

export function InvoiceEditorScreen() {
  const { patientId, invoiceId } = useRouteParams<'InvoiceEditor'>();
  return invoiceId ? <DraftLoader invoiceId={invoiceId} /> : <InvoiceForm patientId={patientId} />;
}

function DraftLoader({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const { query } = useInvoice(invoiceId);
  if (query.data) return <InvoiceForm patientId={query.data.patientId} draft={query.data} />;
  return (
    <Screen header={<ScreenHeader variant="back" title={t('billing.editor.editTitle')} />}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}

function InvoiceForm({ patientId, draft }: { patientId: string; draft?: Invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [invoiceId] = useState(() => draft?.id ?? randomUUID());
  const [destination, setDestination] = useState<'back' | 'preview'>('back');
  const save = useSaveDraftMutation(patientId, invoiceId);
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(invoiceFormSchema),
    defaultValues: getInitialValues(draft),
  });
  const [lines, currency] = useWatch({ control, name: ['lines', 'currency'] });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);
  const { isSubmitted } = formState;
  const totalMinor = sumLines(lines);

  // The total's error is on the last line, and the form revalidates only the edited field.
  useEffect(() => {
    if (isSubmitted) void trigger('lines');
  }, [isSubmitted, totalMinor, trigger]);

  function getSaveProps(target: typeof destination) {
    function leaveEditor() {
      disableGuard();
      if (target === 'preview') {
        navigation.dispatch(StackActions.replace('Invoice', { invoiceId }));
      } else {
        showToast(t('billing.editor.saved'));
        navigation.goBack();
      }
    }
    return {
      busy: save.isPending && destination === target,
      disabled: save.isPending && destination !== target,
      onPress: handleSubmit((body) => {
        setDestination(target);
        save.mutate(body, { onSuccess: leaveEditor });
      }),
    };
  }

  const saveProps = { label: t('billing.editor.saveDraft'), ...getSaveProps('back') };
  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <AmountRow
        isTotal
        label={t('billing.editor.total')}
        amountMinor={totalMinor}
        currency={currency}
      />
      {/* A stored draft is edited from its preview, so going back shows the preview. */}
      {draft ? (
        <Button requiresConnection {...saveProps} />
      ) : (
        <ActionPair
          secondary={saveProps}
          primary={{ label: t('billing.editor.preview'), ...getSaveProps('preview') }}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          title={t(`billing.editor.${draft ? 'editTitle' : 'newTitle'}`)}
        />
      }
      footer={footer}
    >
      <PatientIdentity patientId={patientId} />
      <Card>
        <FormChipGroup
          control={control}
          name="currency"
          label={t('billing.editor.currency')}
          fill
          options={CURRENCIES.map((value) => ({
            value,
            label: t(`billing.editor.currencies.${value}`),
          }))}
        />
        <FormDateField
          control={control}
          name="dueDate"
          label={t('billing.editor.dueDate')}
          minimumDate={getDateKey()}
        />
      </Card>
      <InvoiceLineFields control={control} />
      {discardDialog}
    </Screen>
  );
}
