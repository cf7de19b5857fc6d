import { createStore } from 'zustand';

import type { Accessory, StateChange } from '@/domain/accessory/accessory.typings';
import { guardsHome } from '@/domain/accessory/accessoryRules';
import { applyChange } from '@/domain/accessory/stateChange';
import type { Unsubscribe } from '@/domain/platform/platform.typings';

import { ListenerIndex } from './listenerIndex';
import { Pacer } from './pacer';

export interface LiveAccessory extends Accessory {
  /**
   * The latest command that the platform has yet to confirm. `state` already shows its result,
   * except for a lock, an alarm or an entrance.
   */
  pending?: StateChange;
}

/** Long enough for a tap's own result to be painted first. */
export const AFTER_PAINT_MS = 30;

/** The one mirror of the platform's states, with the user's unconfirmed commands laid over it. */
export class LiveAccessories {
  /** Rises with each publication. */
  version = 0;
  /** True while changes keep pouring in. */
  readonly flood = createStore(() => false);

  private reported = new Map<string, Accessory>();
  private readonly pending = new Map<string, StateChange[]>();
  private readonly shown = new Map<string, LiveAccessory>();
  private readonly waiting = new Set<string>();
  private readonly devices = new ListenerIndex();
  private readonly summaries = new ListenerIndex();
  private readonly devicePacer = new Pacer(
    (changes) => this.publishWaiting(changes),
    750,
    (isFlooded) => this.setFlooded(isFlooded),
  );
  private readonly summaryPacer = new Pacer(() => this.summaries.flush(), 1500);
  private isLinked = false;
  private floodBatches = 0;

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
    return this.devices.subscribe(ids, listener);
  }

  /** For counts and sentences, which can follow a tap by a frame and a storm by a moment. */
  subscribeSummary(ids: readonly string[], listener: () => void): Unsubscribe {
    return this.summaries.subscribe(ids, listener);
  }

  /** A lone change shows at once. Those on its heels are batched, the longer the busier it gets. */
  receive(accessory: Accessory): void {
    this.reported.set(accessory.id, accessory);
    this.waiting.add(accessory.id);
    this.devicePacer.request();
  }

  replaceAll(accessories: Accessory[]): void {
    const before = this.reported;
    this.reported = new Map(accessories.map((accessory) => [accessory.id, accessory]));
    const ids = new Set([...before.keys(), ...this.reported.keys()]);
    this.publish([...ids].filter((id) => before.get(id) !== this.reported.get(id)));
    this.summaries.flush();
  }

  /** The user's own commands never wait for a batch. */
  setPending(id: string, changes: StateChange[]): void {
    if (changes.length > 0) this.pending.set(id, changes);
    else this.pending.delete(id);
    this.publish([id]);
    this.summaryPacer.requestIn(AFTER_PAINT_MS);
  }

  setLinked(isLinked: boolean): void {
    if (this.isLinked === isLinked) return;
    this.isLinked = isLinked;
    this.publish(this.reported.keys());
    this.summaries.flush();
  }

  close(): void {
    this.devicePacer.stop();
    this.summaryPacer.stop();
  }

  private setFlooded(isFlooded: boolean): void {
    if (this.flood.getState() && !isFlooded) this.summaries.flush();
    this.flood.setState(isFlooded);
  }

  /** In a flood, summaries go with every other batch, and so cost no frames of their own. */
  private publishWaiting(changes: number): void {
    this.publish([...this.waiting]);
    if (!this.flood.getState()) this.summaryPacer.request(changes);
    else if (++this.floodBatches % 2 === 0) this.summaries.flush();
  }

  private publish(ids: Iterable<string>): void {
    for (const id of ids) {
      this.waiting.delete(id);
      const reported = this.reported.get(id);
      if (reported) this.shown.set(id, this.present(reported));
      else this.shown.delete(id);
      this.devices.mark(id);
      this.summaries.mark(id);
    }
    this.version += 1;
    this.devices.flush();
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
