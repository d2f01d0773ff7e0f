import type { z } from 'zod';

/** Undefined when the text is missing, damaged or of another shape. */
export function parseStored<Value>(schema: z.ZodType<Value>, stored: string | null | undefined) {
  try {
    return schema.parse(JSON.parse(stored ?? ''));
  } catch {
    return undefined;
  }
}
