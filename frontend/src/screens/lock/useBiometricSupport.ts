import { useEffect, useState } from 'react';
import { useAdapters, type BiometricAvailability } from '../../shared/adapters';
import { useAppState } from './useAppState';

interface BiometricSupport {
  availability: BiometricAvailability;
  kind: 'face' | 'fingerprint';
}

// The `face-recognition` icon looks like a baby's face at this size.
export const BIOMETRIC_ICONS = { face: 'line-scan', fingerprint: 'fingerprint' } as const;

/** Undefined until known. Each return to the app reads it again, as enrolment can change. */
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
