import type { Accessory, StateChange } from '@/domain/accessory/accessory.typings';
import { guardsHome } from '@/domain/accessory/accessoryRules';
import { applyChange } from '@/domain/accessory/stateChange';
import type { Unsubscribe } from '@/domain/platform/platform.typings';

export interface LiveAccessory extends Accessory {
  /**
   * The latest command that the platform has yet to confirm. `state` already shows its result,
   * except for a lock, an alarm or an entrance.
   */
  pending?: StateChange;
}

const FIRST_BATCH_MS = 100;
const LONGEST_BATCH_MS = 250;

/** The one mirror of the platform's states, with the user's unconfirmed commands laid over it. */
export class LiveAccessories {
  /** Rises with each publication. */
  version = 0;

  private reported = new Map<string, Accessory>();
  private readonly pending = new Map<string, StateChange[]>();
  private readonly shown = new Map<string, LiveAccessory>();
  private readonly listeners = new Map<string, Set<() => void>>();
  private readonly waiting = new Set<string>();
  private batchTimer: ReturnType<typeof setTimeout> | null = null;
  private isLinked = false;

  /** As screens show it. While the link is down, nothing is known. */
  readonly get = (id: string): LiveAccessory | undefined => this.shown.get(id);

  getAll(ids: readonly string[]): LiveAccessory[] {
    return ids.map(this.get).filter((accessory) => accessory !== undefined);
  }

  /** As the platform last reported it, with no command laid over it. */
  getReported(id: string): Accessory | undefined {
    return this.reported.get(id);
  }

  subscribe(ids: readonly string[], listener: () => void): Unsubscribe {
    for (const id of ids) {
      this.listeners.set(id, (this.listeners.get(id) ?? new Set()).add(listener));
    }
    return () => ids.forEach((id) => this.listeners.get(id)?.delete(listener));
  }

  /** A lone change shows at once. Those on its heels are batched, the longer the busier it gets. */
  receive(accessory: Accessory): void {
    this.reported.set(accessory.id, accessory);
    this.waiting.add(accessory.id);
    if (this.batchTimer === null) this.publishBatch(FIRST_BATCH_MS);
  }

  replaceAll(accessories: Accessory[]): void {
    const before = this.reported;
    this.reported = new Map(accessories.map((accessory) => [accessory.id, accessory]));
    const ids = new Set([...before.keys(), ...this.reported.keys()]);
    this.publish([...ids].filter((id) => before.get(id) !== this.reported.get(id)));
  }

  /** The user's own commands never wait for a batch. */
  setPending(id: string, changes: StateChange[]): void {
    if (changes.length > 0) this.pending.set(id, changes);
    else this.pending.delete(id);
    this.publish([id]);
  }

  setLinked(isLinked: boolean): void {
    if (this.isLinked === isLinked) return;
    this.isLinked = isLinked;
    this.publish(this.reported.keys());
  }

  close(): void {
    if (this.batchTimer !== null) clearTimeout(this.batchTimer);
  }

  private publishBatch(nextMs: number): void {
    this.batchTimer = null;
    if (this.waiting.size === 0) return;
    this.batchTimer = setTimeout(
      () => this.publishBatch(Math.min(nextMs * 1.5, LONGEST_BATCH_MS)),
      nextMs,
    );
    this.publish([...this.waiting]);
  }

  private publish(ids: Iterable<string>): void {
    const affected = new Set<() => void>();
    for (const id of ids) {
      this.waiting.delete(id);
      const reported = this.reported.get(id);
      if (reported) this.shown.set(id, this.present(reported));
      else this.shown.delete(id);
      this.listeners.get(id)?.forEach((listener) => affected.add(listener));
    }
    this.version += 1;
    affected.forEach((listener) => listener());
  }

  private present(reported: Accessory): LiveAccessory {
    if (!this.isLinked) return { ...reported, reachable: false, state: {} };
    const changes = this.pending.get(reported.id);
    if (!changes || !reported.reachable) return reported;
    const state = guardsHome(reported)
      ? reported.state
      : changes.reduce(
          (before, change) => applyChange({ ...reported, state: before }, change),
          reported.state,
        );
    return { ...reported, state, pending: changes.at(-1) };
  }
}
