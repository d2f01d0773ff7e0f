const LONGEST_TURN = 6;

// Safari has no idle callbacks.
export const whenIdle = (work: () => void) =>
  typeof requestIdleCallback === 'function' ? requestIdleCallback(work) : setTimeout(work);

/** Works through `steps` in turns too short to hold up a touch. Returns a function that stops it. */
export function whileIdle(steps: Iterator<unknown>) {
  let isOver = false;
  function takeTurn() {
    const end = performance.now() + LONGEST_TURN;
    while (!isOver && performance.now() < end) isOver = Boolean(steps.next().done);
    if (!isOver) whenIdle(takeTurn);
  }
  whenIdle(takeTurn);
  return () => {
    isOver = true;
  };
}
