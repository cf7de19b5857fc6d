import { createContext } from 'react';

/** Holds live updates back from a screen that is out of sight, without re-rendering it to say so. */
export class UpdateGate {
  private isOpen = true;
  private readonly held = new Set<() => void>();

  setOpen(isOpen: boolean): void {
    this.isOpen = isOpen;
    if (!isOpen) return;
    this.held.forEach((listener) => listener());
    this.held.clear();
  }

  /** Calls `subscribe` with a listener that waits for the gate. */
  pass(subscribe: (listener: () => void) => () => void, listener: () => void): () => void {
    const unsubscribe = subscribe(() => (this.isOpen ? listener() : this.held.add(listener)));
    return () => {
      this.held.delete(listener);
      unsubscribe();
    };
  }
}

export const UpdateGateContext = createContext(new UpdateGate());
