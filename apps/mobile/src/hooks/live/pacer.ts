/** Runs a job at once after a quiet spell, and otherwise ever less often while requests keep coming. */
export class Pacer {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private isWanted = false;

  constructor(
    private readonly job: () => void,
    private readonly firstGapMs: number,
    private readonly longestGapMs: number,
  ) {}

  request(): void {
    this.isWanted = true;
    if (this.timer === null) this.run(this.firstGapMs);
  }

  /** Runs it after this delay, whatever the pace was. */
  requestIn(delayMs: number): void {
    this.stop();
    this.isWanted = true;
    this.timer = setTimeout(() => this.run(this.firstGapMs), delayMs);
  }

  stop(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private run(gapMs: number): void {
    this.timer = null;
    if (!this.isWanted) return;
    this.isWanted = false;
    this.timer = setTimeout(() => this.run(Math.min(gapMs * 2, this.longestGapMs)), gapMs);
    this.job();
  }
}
