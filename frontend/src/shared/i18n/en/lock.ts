export const lock = {
  errors: {},
} as const;
