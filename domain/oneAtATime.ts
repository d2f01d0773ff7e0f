/** Wraps `work` so that runs never overlap, and all calls made during one share the next. */
export function oneAtATime(work: () => Promise<void>) {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | undefined;

  const start = () => {
    next = undefined;
    return work();
  };
  return () => (next ??= last = last.then(start, start));
}
