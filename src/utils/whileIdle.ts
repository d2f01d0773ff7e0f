import pull from 'lodash/pull.js';

const LONGEST_TURN = 6;

// Safari has no idle callbacks.
export const whenIdle = (work: (deadline?: IdleDeadline) => void) =>
  typeof requestIdleCallback === 'function' ? requestIdleCallback(work) : setTimeout(work);

/** The latest goes first, as it follows from what the user did last. */
const jobs: Iterator<unknown>[] = [];

/** Works through `steps` in turns too short to hold up a touch. Returns a function that stops it. */
export function whileIdle(steps: Iterator<unknown>) {
  jobs.unshift(steps);
  whenIdle(takeTurn);
  return () => void pull(jobs, steps);
}

function takeTurn(deadline?: IdleDeadline) {
  const end = performance.now() + LONGEST_TURN;
  while (jobs[0] && performance.now() < end) if (jobs[0].next().done) jobs.shift();
  if (!jobs[0]) return;
  // The next idle callback comes only once this idle spell, of up to 50 ms, is over.
  if (deadline?.timeRemaining()) setTimeout(() => takeTurn(deadline));
  else whenIdle(takeTurn);
}
