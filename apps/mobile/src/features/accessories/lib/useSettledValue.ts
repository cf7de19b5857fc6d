import { useEffect, useRef, useState } from 'react';

const SETTLE_MS = 500;

/** Shows each step at once, and commits only when the presses stop or the control goes away. */
export function useSettledValue(value: number, commit: (value: number) => void) {
  const [draft, setDraft] = useState<number | null>(null);
  const waiting = useRef<{ timer: ReturnType<typeof setTimeout>; flush(): void } | null>(null);
  // What else is sent with the value may change while it settles.
  const latestCommit = useRef(commit);
  useEffect(() => void (latestCommit.current = commit));
  useEffect(() => () => waiting.current?.flush(), []);

  function step(next: number) {
    clearTimeout(waiting.current?.timer);
    const flush = () => {
      clearTimeout(waiting.current?.timer);
      waiting.current = null;
      latestCommit.current(next);
      setDraft(null);
    };
    waiting.current = { flush, timer: setTimeout(flush, SETTLE_MS) };
    setDraft(next);
  }
  return [draft ?? value, step] as const;
}
