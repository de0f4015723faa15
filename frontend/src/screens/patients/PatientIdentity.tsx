import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { formatDate } from '../../shared/format/dateTime';
import { usePatientQuery } from '../../shared/hooks/patient';
import { createStyles } from '../../shared/theme';

/** Names the patient on a staff form, so that nothing is saved to the wrong record. */
export function PatientIdentity({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const { data: patient, isFetching } = usePatientQuery(patientId);

  return (
    <Row accessible gap="md" style={styles.container}>
      {!isLargeText && !isNarrowScreen && <Avatar name={patient?.fullName ?? ''} />}
      {patient ? (
        <Stack gap="xxs" fill>
          {/* At 200%, a long surname is wider than a dialog. */}
          <FontScaleLimit>
            <Text variant="bodyStrong">{patient.fullName}</Text>
            <Text variant="label" color="textMuted">
              {t('patients.identity.born', { date: formatDate(patient.dateOfBirth, 'long') })}
            </Text>
          </FontScaleLimit>
        </Stack>
      ) : (
        <Stack fill>
          <Text variant="label" color="textMuted">
            {t(isFetching ? 'patients.identity.loading' : 'patients.identity.unavailable')}
          </Text>
        </Stack>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, spacing }) => ({
  container: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
