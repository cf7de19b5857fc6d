const SHORTEST_GAP_MS = 100;
/** At this many changes a second, the gap reaches its longest. */
const FLOOD_PER_SECOND = 150;

/**
 * Runs a job at once after a quiet spell, and otherwise in batches. Only a lasting flood spreads
 * them far apart, so neither a chatty meter nor one scene holds a lamp back.
 */
export class Pacer {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private changes = 0;

  constructor(
    /** Is told how many changes it covers. */
    private readonly job: (changes: number) => void,
    private readonly longestGapMs: number,
    /** Is told at each turn whether the batches are far apart. */
    private readonly onPace?: (isFlooded: boolean) => void,
  ) {}

  request(changes = 1): void {
    this.changes += changes;
    if (this.timer === null) this.run(0);
  }

  /** Runs it after this delay, whatever the pace was. */
  requestIn(delayMs: number): void {
    this.stop();
    this.changes += 1;
    this.timer = setTimeout(() => this.run(0), delayMs);
  }

  stop(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private run(lastGapMs: number): void {
    const { changes } = this;
    this.timer = null;
    this.changes = 0;
    if (changes === 0) return this.onPace?.(false);
    const flood = Math.min(1, (1000 * changes) / lastGapMs / FLOOD_PER_SECOND);
    const gapMs = Math.max(SHORTEST_GAP_MS, Math.min(2 * lastGapMs, flood * this.longestGapMs));
    this.timer = setTimeout(() => this.run(gapMs), gapMs);
    this.onPace?.(gapMs > this.longestGapMs / 2);
    this.job(changes);
  }
}
