export const lock = {
  title: 'Anara is locked',
  message: {
    face: 'Use face recognition to carry on.',
    fingerprint: 'Use your fingerprint to carry on.',
  },
  prompt: 'Unlock Anara',
  unlock: 'Unlock',
  retry: 'Try again',
  notRecognised: 'We couldn’t confirm it was you. Try again, or use a code instead.',
  biometricsMissing:
    'Face and fingerprint unlock aren’t available on this phone right now. Use a code instead.',
  requestCode: 'Email me a code',
  codeTitle: 'Unlock with a code',
  offline: 'You’re offline. You need a connection to unlock with a code.',
  toggle: {
    face: 'Unlock with your face',
    fingerprint: 'Unlock with your fingerprint',
    generic: 'Face or fingerprint unlock',
    available: 'Locks Anara after 5 minutes away. Face and fingerprint data stay on this phone.',
    notEnrolled: 'Set up a face or fingerprint in your phone’s settings first.',
    unavailable: 'This phone has no face or fingerprint sensor that Anara can use.',
    enabledWithoutBiometrics:
      'No face or fingerprint is available on this phone, so Anara asks for an emailed code.',
    prompt: 'Confirm it’s you to turn on the lock',
    notConfirmed: 'We couldn’t confirm it was you, so the lock is still off.',
    saveError: 'We couldn’t save this setting. Please try again.',
  },
  errors: {},
} as const;
