import { MINUTE } from '@/domain/time/durations';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let now = 0;

/** The same value throughout a minute: the time at which that minute was first asked about. */
export function readMinute(): number {
  const actual = Date.now();
  if (Math.floor(actual / MINUTE) !== Math.floor(now / MINUTE)) now = actual;
  return now;
}

/** Timers stand still in the background, so a return to the foreground calls this too. */
export function tickMinute(): void {
  clearTimeout(timer);
  if (listeners.size === 0) return;
  timer = setTimeout(tickMinute, MINUTE - (Date.now() % MINUTE));
  listeners.forEach((listener) => listener());
}

export function watchMinute(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) tickMinute();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}
