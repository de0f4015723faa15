export const documents = {
  errors: {},
} as const;
