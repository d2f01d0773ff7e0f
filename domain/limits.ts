/** Every limit is set above real use; input past one is refused, never cut. */
export const LIMITS = {
  name: 200,
  line: 500,
  longText: 5000,
  tag: 60,
  tags: 100,
  phones: 20,
  sharedWith: 500,
  questions: 100,
  options: 50,
  images: 20,
  amount: 1e12,
  changesPerPush: 1000,
  recordsPerPage: 10_000,
  passwordMin: 10,
  passwordMax: 200,
  restorableDays: 30,
} as const;
