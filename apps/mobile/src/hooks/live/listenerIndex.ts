import type { Unsubscribe } from '@/domain/platform/platform.typings';

/** Listeners by accessory id. Each is called once a flush, however many of its ids changed. */
export class ListenerIndex {
  private readonly byId = new Map<string, Set<() => void>>();
  private readonly due = new Set<() => void>();

  subscribe(ids: readonly string[], listener: () => void): Unsubscribe {
    for (const id of ids) this.byId.set(id, (this.byId.get(id) ?? new Set()).add(listener));
    return () => {
      ids.forEach((id) => this.byId.get(id)?.delete(listener));
      this.due.delete(listener);
    };
  }

  mark(id: string): void {
    this.byId.get(id)?.forEach((listener) => this.due.add(listener));
  }

  flush(): void {
    for (const listener of this.due) {
      this.due.delete(listener);
      listener();
    }
  }
}
