import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormSelectField, FormTextField } from '../../components/FormFields';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { Schemas } from '../../shared/api/types';
import { COUNTRY_OPTIONS } from '../../shared/format/countries';
import { formatDate, formatTimeZonePlace } from '../../shared/format/dateTime';
import { useCurrentUser, useUpdateProfileMutation } from '../../shared/hooks/currentUser';
import { MAX_NAME_LENGTH, registrationFormSchema } from '../auth/schemas';

const profileFormSchema = registrationFormSchema.pick({ fullName: true, country: true });

export function ProfileScreen() {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  return (
    <Screen header={<ScreenHeader variant="back" title={t('settings.profile.title')} />}>
      <QueryBoundary query={userQuery}>
        {({ email, patient }) => patient && <ProfileForm email={email} patient={patient} />}
      </QueryBoundary>
    </Screen>
  );
}

function ProfileForm({ email, patient }: { email: string; patient: Schemas['PatientResponse'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateProfile = useUpdateProfileMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { fullName: patient.fullName, country: patient.country },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((values) =>
    updateProfile.mutate(values, {
      onSuccess: () => {
        disableGuard();
        showToast(t('settings.profile.saved'));
        navigation.goBack();
      },
    }),
  );

  return (
    <>
      <Card>
        <Stack gap="lg">
          <FormTextField
            control={control}
            name="fullName"
            label={t('settings.profile.fullName')}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormSelectField
            control={control}
            name="country"
            label={t('settings.profile.country')}
            options={COUNTRY_OPTIONS}
          />
          <ErrorBanner error={updateProfile.error} />
          <Button
            label={t('settings.profile.save')}
            busy={updateProfile.isPending}
            disabled={!formState.isDirty}
            requiresConnection
            onPress={saveProfile}
          />
        </Stack>
      </Card>
      <RowGroup>
        <DetailRow isStacked label={t('settings.profile.email')} value={email} />
        <DetailRow
          isStacked
          label={t('settings.profile.dateOfBirth')}
          value={formatDate(patient.dateOfBirth, 'long')}
        />
        <DetailRow
          isStacked
          label={t('settings.profile.timeZone')}
          value={formatTimeZonePlace(patient.timeZone)}
        />
      </RowGroup>
      <Text variant="label" color="textMuted">
        {t('settings.profile.footnote')}
      </Text>
      {discardDialog}
    </>
  );
}
