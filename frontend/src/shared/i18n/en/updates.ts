export const updates = {
  errors: {},
} as const;
