export const billing = {
  errors: {},
} as const;
