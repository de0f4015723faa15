import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../shared/adapters';
import { setLocked } from '../../shared/stores/activity';
import { useAppState } from './useAppState';
import { useBiometricSupport } from './useBiometricSupport';

export type BiometricUnlock = ReturnType<typeof useBiometricUnlock>;

/** Prompts once by itself. Prompting on every return to `active` would loop on iOS. */
export function useBiometricUnlock() {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const support = useBiometricSupport();
  const canPrompt = useAppState() === 'active' && support?.availability === 'available';
  const hasPromptedRef = useRef(false);
  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: () =>
      biometrics.authenticate({
        message: t('lock.prompt'),
        cancelLabel: t('common.actions.cancel'),
      }),
    onSuccess: (result) => {
      if (result === 'success') setLocked(false);
    },
  });

  useEffect(() => {
    if (!canPrompt || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    mutate();
  }, [canPrompt, mutate]);

  return {
    support,
    isPrompting: isPending,
    hasFailed: isError || data === 'failed',
    openPrompt: () => mutate(),
  };
}
