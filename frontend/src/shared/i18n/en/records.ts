export const records = {
  errors: {},
} as const;
