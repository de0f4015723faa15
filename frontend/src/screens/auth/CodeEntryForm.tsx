import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Illustration } from '../../components/Illustration';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getErrorCode, getErrorMessage, isTransientError } from '../../shared/api/errors';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  type VerifyResponse,
} from '../../shared/hooks/auth';
import { createStyles } from '../../shared/theme';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

/** The titles of the refusals after which only a new code can succeed. */
const FINAL_REFUSAL_TITLES: Record<
  string,
  'auth.code.expiredTitle' | 'auth.code.tooManyAttemptsTitle'
> = {
  code_expired: 'auth.code.expiredTitle',
  too_many_attempts: 'auth.code.tooManyAttemptsTitle',
};

interface CodeEntryFormProps {
  /** The address to which a code has just been sent. */
  email: string;
  onVerified: (response: VerifyResponse) => unknown;
}

/** Takes a sign-in code and submits it on the last digit. */
export function CodeEntryForm({ email, onVerified }: CodeEntryFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation(onVerified);
  const requestCode = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { error } = verifyCode;
  const isWrongCode = getErrorCode(error) === 'invalid_code';
  const finalRefusalTitle = FINAL_REFUSAL_TITLES[getErrorCode(error)];
  const resentMessage = requestCode.isSuccess ? t('auth.code.resent') : undefined;
  useAnnouncement(resentMessage);

  function submitCode(digits: string) {
    requestCode.reset();
    verifyCode.mutate(
      { email, code: digits },
      {
        onError: (failure) => {
          // After a network or server failure, the same code can be submitted again.
          if (!isTransientError(failure)) setCode('');
        },
      },
    );
  }

  function handleChangeCode(digits: string) {
    if (verifyCode.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submitCode(digits);
    else verifyCode.reset();
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setCode('');
        verifyCode.reset();
        restartCountdown();
      },
    });
  }

  const resendProps = {
    label: t('auth.code.resend'),
    busy: requestCode.isPending,
    onPress: resendCode,
  };

  if (finalRefusalTitle) {
    return (
      <Stack gap="lg" style={styles.form}>
        <Stack align="center">
          <Illustration name="lock" />
        </Stack>
        <Banner tone="danger" title={t(finalRefusalTitle)} message={getErrorMessage(error)} />
        <ErrorBanner error={requestCode.error} />
        <Button {...resendProps} />
      </Stack>
    );
  }

  return (
    <Stack gap="lg" style={styles.form}>
      <Stack align="center">
        <Illustration name="mail" />
      </Stack>
      {/* The limit keeps the field above the keyboard at a large text size. */}
      <FontScaleLimit>
        <Stack accessible gap="xxs">
          <Text color="textMuted" align="center">
            {t('auth.code.sentTo')}
          </Text>
          <Text variant="bodyStrong" align="center">
            {email}
          </Text>
        </Stack>
      </FontScaleLimit>
      {resentMessage && <Banner tone="success" message={resentMessage} />}
      <CodeField
        label={t('auth.code.label')}
        isLabelHidden
        error={isWrongCode ? getErrorMessage(error) : undefined}
        value={code}
        onChangeText={handleChangeCode}
      />
      {!isWrongCode && (
        <Text variant="label" color="textMuted" align="center">
          {t('auth.code.hint')}
        </Text>
      )}
      <ErrorBanner error={requestCode.error ?? (isWrongCode ? null : error)} />
      <Stack gap="xs">
        <Button
          label={t('common.actions.continue')}
          busy={verifyCode.isPending}
          disabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        {remainingSeconds > 0 ? (
          <Text variant="label" color="textMuted" align="center" style={styles.countdown}>
            {t('auth.code.resendCountdown', { count: remainingSeconds })}
          </Text>
        ) : (
          <Button variant="text" {...resendProps} />
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  countdown: { paddingVertical: spacing.md },
}));
