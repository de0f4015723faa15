export const emergency = {
  errors: {},
} as const;
