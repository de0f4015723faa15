export const patients = {
  errors: {},
} as const;
