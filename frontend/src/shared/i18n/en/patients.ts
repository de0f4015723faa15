export const patients = {
  identity: {
    born: 'Born {{date}}',
    loading: 'Loading the patient’s details',
    unavailable: 'We couldn’t load the patient’s details.',
  },
  errors: {},
} as const;
