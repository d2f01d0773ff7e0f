import type { z } from 'zod';

export type RefusalCode = 'invalid' | 'forbidden' | 'not_found' | 'conflict';

/** A change that breaks a rule. Its message is written for the user, and `field` places it. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown, field?: string) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('invalid', issue?.message ?? 'Not valid', field ?? issue?.path[0]?.toString());
}
