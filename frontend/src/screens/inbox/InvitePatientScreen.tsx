import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormSelectField, FormTextField } from '../../components/FormFields';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stack } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useInvitePatientMutation } from '../../shared/hooks/inbox';
import { useStaffQuery } from '../../shared/hooks/patients';
import { i18n } from '../../shared/i18n';
import { emailFormSchema, MAX_NAME_LENGTH } from '../auth/schemas';

const invitationSchema = emailFormSchema.extend({
  fullName: z.string().trim().min(1, i18n.t('inbox.invite.nameRequired')),
  doctorId: z.string().min(1, i18n.t('inbox.invite.doctorRequired')),
});

export function InvitePatientScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffQuery = useStaffQuery();
  const invite = useInvitePatientMutation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { fullName: '', email: '', doctorId: '' },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  const submitInvitation = handleSubmit((values) =>
    invite.mutate(values, {
      onSuccess: () => {
        showToast(t('inbox.invite.saved'));
        disableGuard();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('inbox.invite.title')} />}
      footer={
        staffQuery.data && (
          <Button
            label={t('inbox.invite.submit')}
            busy={invite.isPending}
            requiresConnection
            onPress={submitInvitation}
          />
        )
      }
    >
      <QueryBoundary query={staffQuery}>
        {(staff) => (
          <Stack>
            <Banner icon="email-outline" message={t('inbox.invite.introduction')} />
            <Card>
              <Stack gap="lg">
                <FormTextField
                  control={control}
                  name="fullName"
                  label={t('inbox.invite.nameLabel')}
                  maxLength={MAX_NAME_LENGTH}
                  autoComplete="off"
                  autoCapitalize="words"
                  autoCorrect={false}
                  returnKeyType="next"
                  onSubmitEditing={() => setFocus('email')}
                />
                <FormTextField
                  control={control}
                  name="email"
                  label={t('inbox.invite.emailLabel')}
                  hint={t('inbox.invite.emailHint')}
                  inputMode="email"
                  autoComplete="off"
                  autoCapitalize="none"
                  autoCorrect={false}
                />
                <FormSelectField
                  control={control}
                  name="doctorId"
                  label={t('common.roles.doctor')}
                  options={staff
                    .filter((member) => member.role === 'doctor')
                    .map((doctor) => ({ value: doctor.id, label: doctor.fullName }))}
                />
              </Stack>
            </Card>
            <ErrorBanner error={invite.error} />
          </Stack>
        )}
      </QueryBoundary>
      {discardDialog}
    </Screen>
  );
}
