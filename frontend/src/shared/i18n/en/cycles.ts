export const cycles = {
  errors: {},
} as const;
