import type { ZodType } from 'zod';

/** Parses stored text. Missing, truncated or outdated data gives null. */
export function parseStoredJson<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
