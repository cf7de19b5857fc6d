import { createContext } from 'react';

/** Holds live updates back from what is out of sight, without re-rendering it to say so. */
export class UpdateGate {
  private isOpen = true;
  private readonly held = new Set<() => void>();

  /** A part of a screen also waits for the screen's own gate. */
  constructor(private readonly outer?: UpdateGate) {}

  setOpen(isOpen: boolean): void {
    this.isOpen = isOpen;
    if (!isOpen) return;
    this.held.forEach((listener) => listener());
    this.held.clear();
  }

  /** Calls `subscribe` with a listener that waits for the gate. */
  pass(subscribe: (listener: () => void) => () => void, listener: () => void): () => void {
    const subscribeGated = (notify: () => void) => {
      const unsubscribe = subscribe(() => (this.isOpen ? notify() : this.held.add(notify)));
      return () => {
        this.held.delete(notify);
        unsubscribe();
      };
    };
    return this.outer ? this.outer.pass(subscribeGated, listener) : subscribeGated(listener);
  }
}

export const UpdateGateContext = createContext(new UpdateGate());
