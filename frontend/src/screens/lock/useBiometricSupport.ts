import { useEffect, useState } from 'react';
import { useAdapters, type BiometricAvailability } from '../../shared/adapters';
import { useAppState } from './useAppState';

interface BiometricSupport {
  availability: BiometricAvailability;
  kind: 'face' | 'fingerprint';
}

export const BIOMETRIC_ICONS = { face: 'face-recognition', fingerprint: 'fingerprint' } as const;

/** Undefined until known. Read again on each return, since enrolment changes in the system settings. */
export function useBiometricSupport(): BiometricSupport | undefined {
  const { biometrics } = useAdapters();
  const isActive = useAppState() === 'active';
  const [support, setSupport] = useState<BiometricSupport>();

  useEffect(() => {
    if (!isActive) return;
    Promise.all([biometrics.getAvailability(), biometrics.getKind()]).then(
      ([availability, kind]) => setSupport({ availability, kind }),
      () => setSupport({ availability: 'unavailable', kind: 'fingerprint' }),
    );
  }, [biometrics, isActive]);

  return support;
}
