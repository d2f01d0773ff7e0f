export function setTimer(delay: number, action: () => void) {
  const timer = setTimeout(action, delay);
  return () => clearTimeout(timer);
}
