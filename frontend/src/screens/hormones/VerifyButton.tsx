import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { getErrorMessage } from '../../shared/api/errors';
import { useVerifyHormoneResultMutation, type HormoneResult } from '../../shared/hooks/hormones';

interface VerifyButtonProps {
  result: HormoneResult;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function VerifyButton({ result, size, style }: VerifyButtonProps) {
  const { t } = useTranslation();
  const verification = useVerifyHormoneResultMutation(result);

  // The socket event can unmount this button first, and `mutate` would then drop its callbacks.
  function verifyResult() {
    verification.mutateAsync().then(
      () => showToast(t('hormones.verify.done')),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Button
      requiresConnection
      size={size}
      label={t('hormones.verify.action')}
      busy={verification.isPending}
      onPress={verifyResult}
      style={style}
    />
  );
}
