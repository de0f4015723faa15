import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { getLocales } from 'expo-localization';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormCheckbox, FormSelectField, FormTextField } from '../../components/FormFields';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useAdapters } from '../../shared/adapters';
import { getErrorCode } from '../../shared/api/errors';
import { COUNTRY_OPTIONS } from '../../shared/format/countries';
import {
  formatDate,
  formatTimeZonePlace,
  getAge,
  isTimeZoneInCountry,
} from '../../shared/format/dateTime';
import { useRegisterMutation } from '../../shared/hooks/auth';
import { useOpenPage } from '../../shared/hooks/useOpenPage';
import type { AuthScreenProps } from './routes';
import {
  dateOfBirthSchema,
  formatDateOfBirthInput,
  MAX_NAME_LENGTH,
  MINIMUM_AGE,
  registrationFormSchema,
} from './schemas';

/** Returns the device's region when its time zone agrees, and otherwise an empty string. */
function getDefaultCountry(timeZone: string): string {
  const regionCode = getLocales()[0]?.regionCode;
  return regionCode && isTimeZoneInCountry(timeZone, regionCode) ? regionCode : '';
}

export function RegisterScreen({ navigation, route }: AuthScreenProps<'Register'>) {
  const { t } = useTranslation();
  const { registrationToken, invitedName } = route.params;
  const timeZone = useAdapters().device.getTimeZone();
  const openPage = useOpenPage();
  const register = useRegisterMutation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: {
      fullName: invitedName ?? '',
      dateOfBirth: '',
      country: getDefaultCountry(timeZone),
      acceptsTerms: false,
      acceptsDisclaimer: false,
    },
  });
  const dateOfBirth = dateOfBirthSchema.safeParse(useWatch({ control, name: 'dateOfBirth' })).data;
  const isTokenExpired = getErrorCode(register.error) === 'registration_expired';
  const isFocused = useIsFocused();
  // The under-18 screen leaves the flow from above this one, where no dialog could be answered.
  const { discardDialog } = useDiscardGuard(formState.isDirty && isFocused && !isTokenExpired);

  const submitRegistration = handleSubmit((values) => {
    // Checked here as well as on the server, so that a minor's details never leave the phone.
    if (getAge(values.dateOfBirth) < MINIMUM_AGE) return navigation.navigate('Underage');
    register.mutate(
      { ...values, registrationToken, timeZone },
      {
        onError: (error) => {
          if (getErrorCode(error) === 'under_age') navigation.navigate('Underage');
        },
      },
    );
  });

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          title={t('auth.register.title')}
          subtitle={t('auth.register.subtitle')}
        />
      }
      offlineMessage={t('auth.welcome.offline')}
    >
      <SectionHeading title={t('auth.register.aboutYou')} />
      <Card>
        <Stack gap="lg">
          <FormTextField
            control={control}
            name="fullName"
            label={t('auth.register.fullNameLabel')}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('dateOfBirth')}
          />
          <FormTextField
            control={control}
            name="dateOfBirth"
            label={t('auth.register.dateOfBirthLabel')}
            placeholder={t('auth.register.dateOfBirthPlaceholder')}
            hint={
              dateOfBirth ? formatDate(dateOfBirth, 'long') : t('auth.register.dateOfBirthHint')
            }
            formatText={formatDateOfBirthInput}
            inputMode="numeric"
          />
          <FormSelectField
            control={control}
            name="country"
            label={t('auth.register.countryLabel')}
            hint={t('auth.register.countryHint', { place: formatTimeZonePlace(timeZone) })}
            options={COUNTRY_OPTIONS}
          />
        </Stack>
      </Card>
      <SectionHeading title={t('auth.register.beforeYouStart')} />
      <RowGroup>
        <ListRow
          icon="file-document-outline"
          title={t('auth.register.readTerms')}
          onPress={() => openPage('/terms')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('auth.register.readPrivacy')}
          onPress={() => openPage('/privacy')}
        />
      </RowGroup>
      <Card>
        <Stack gap="xs">
          <FormCheckbox
            control={control}
            name="acceptsTerms"
            label={t('auth.register.termsLabel')}
          />
          <Divider />
          <FormCheckbox
            control={control}
            name="acceptsDisclaimer"
            label={t('auth.register.disclaimerLabel')}
            description={t('auth.register.disclaimerDescription')}
          />
        </Stack>
      </Card>
      <ErrorBanner error={register.error} />
      {isTokenExpired ? (
        <Button label={t('auth.register.startAgain')} onPress={navigation.popToTop} />
      ) : (
        <Button
          label={t('auth.register.submit')}
          busy={register.isPending}
          requiresConnection
          onPress={submitRegistration}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
