import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormSelectField, FormTextField } from '../../components/FormFields';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useCreatePostMutation, useLinkTargetsQuery } from '../../shared/hooks/updates';
import { useRouteParams } from '../../shared/navigation';
import { PatientIdentity } from '../patients/PatientIdentity';
import {
  createLinkOptions,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  NO_LINK,
  parseLinkOption,
  postFormSchema,
  type PostFormValues,
} from './postForm';

export function ComposeUpdateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patientId } = useRouteParams<'ComposeUpdate'>();
  const patientQuery = usePatientQuery(patientId);
  const targetsQuery = useLinkTargetsQuery(patientId);
  const mutation = useCreatePostMutation(patientId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: { title: '', body: '', link: NO_LINK },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);
  // Equal content keeps its id, so neither a double tap nor a lost response can post it twice.
  const [clientIdsByContent] = useState(() => new Map<string, string>());

  function submitPost({ title, body, link }: PostFormValues) {
    const content = { title, body, link: parseLinkOption(link) };
    const contentKey = JSON.stringify(content);
    const clientId = clientIdsByContent.get(contentKey) ?? randomUUID();
    clientIdsByContent.set(contentKey, clientId);
    mutation.mutate(
      { ...content, clientId },
      {
        onSuccess: () => {
          disableGuard();
          showToast(t('updates.compose.posted'));
          navigation.goBack();
        },
      },
    );
  }

  const footer = patientQuery.data && (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        requiresConnection
        icon="bullhorn-outline"
        label={t('updates.compose.submit')}
        busy={mutation.isPending}
        onPress={handleSubmit(submitPost)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('updates.compose.title')} />}
      footer={footer}
    >
      <QueryBoundary query={patientQuery}>
        {() => (
          <>
            <PatientIdentity patientId={patientId} />
            <Card>
              <FormTextField
                control={control}
                name="title"
                label={t('updates.compose.titleLabel')}
                maxLength={MAX_TITLE_LENGTH}
                hasCounter
              />
              <FormTextField
                control={control}
                name="body"
                label={t('updates.compose.bodyLabel')}
                maxLength={MAX_BODY_LENGTH}
                multiline
              />
              <FormSelectField
                control={control}
                name="link"
                label={t('updates.compose.linkLabel')}
                hint={targetsQuery.isError ? t('updates.compose.linkUnavailable') : undefined}
                options={createLinkOptions(targetsQuery.data?.items ?? [])}
              />
            </Card>
            <Banner message={t('updates.compose.notice')} />
          </>
        )}
      </QueryBoundary>
      {discardDialog}
    </Screen>
  );
}
