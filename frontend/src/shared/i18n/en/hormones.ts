export const hormones = {
  errors: {},
} as const;
