const WINDOW_MS = 100;
const MOST_AT_ONCE = 8;
/** Android stops timers in the background, while the socket goes on. */
const MOST_HELD = 500;

/**
 * Passes messages on as they come, and in a flood a window's worth together, in order. Reading
 * twenty in one go costs far less than waking up to read each.
 */
export function createFloodGate<Message>(take: (message: Message) => void) {
  const held: Message[] = [];
  let count = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flush = () => held.splice(0).forEach((message) => take(message));

  function release() {
    clearTimeout(timer);
    const isFlooded = held.length > MOST_AT_ONCE;
    count = isFlooded ? MOST_AT_ONCE : 0;
    timer = isFlooded ? setTimeout(release, WINDOW_MS) : undefined;
    flush();
  }

  return {
    pass(message: Message) {
      timer ??= setTimeout(release, WINDOW_MS);
      if (++count > MOST_AT_ONCE) held.push(message);
      else take(message);
      if (held.length >= MOST_HELD) release();
    },
    /** Passes on what is held, ahead of its time. */
    flush,
    /** Drops what is held. */
    close() {
      clearTimeout(timer);
      held.length = 0;
    },
  };
}
