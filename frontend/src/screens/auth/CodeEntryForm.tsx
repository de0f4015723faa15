import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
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
      <Stack gap="lg">
        <Banner tone="danger" title={t(finalRefusalTitle)} message={getErrorMessage(error)} />
        <ErrorBanner error={requestCode.error} />
        <Button {...resendProps} />
      </Stack>
    );
  }

  return (
    <Stack gap="lg">
      <Row gap="md">
        <IconTile icon="email-outline" />
        <Stack fill gap="xxs">
          <Text variant="label" color="textMuted">
            {t('auth.code.sentTo')}
          </Text>
          <Text variant="bodyStrong">{email}</Text>
        </Stack>
      </Row>
      {resentMessage && <Banner tone="success" message={resentMessage} />}
      <CodeField
        label={t('auth.code.label')}
        isLabelHidden
        hint={t('auth.code.hint')}
        error={isWrongCode ? getErrorMessage(error) : undefined}
        value={code}
        onChangeText={handleChangeCode}
      />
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

const useStyles = createStyles(({ spacing }) => ({ countdown: { paddingVertical: spacing.md } }));
