import type { DemoFaults } from '@/domain/platform/demo.typings';
import type { Link, PlatformEvent } from '@/domain/platform/platform.typings';
import { PlatformError } from '@/domain/platform/platformError';

export type DemoLink = ReturnType<typeof createDemoLink>;

/** The pretended connection between the app and the demo home, with its faults and its timers. */
export function createDemoLink(firstFaults: DemoFaults, catchUp: () => void) {
  const watchers = new Set<(event: PlatformEvent) => void>();
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let faults = firstFaults;
  let isOpen = false;
  let link: Link = 'connecting';

  const emit = (event: PlatformEvent) => watchers.forEach((watcher) => watcher(event));

  function findLink(): Link {
    if (faults.denied) return 'denied';
    return faults.offline ? 'lost' : 'live';
  }

  function refresh() {
    if (!isOpen || findLink() === link) return;
    link = findLink();
    if (link === 'live') catchUp();
    emit({ link });
  }

  /** Returns a way to cancel. */
  function later(ms: number, work: () => void) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      work();
    }, ms);
    timers.add(timer);
    return () => {
      timers.delete(timer);
      clearTimeout(timer);
    };
  }

  async function answer<Result>(work: () => Result): Promise<Result> {
    if (link === 'denied') throw new PlatformError('notAllowed');
    if (link !== 'live') throw new PlatformError('unreachable');
    return work();
  }

  return {
    emit,
    later,
    /** Answers a request, if the link carries it. */
    answer,
    get: () => link,
    isOpen: () => isOpen,
    /** Like `answer`, but as slow and unreliable as the faults make a command. */
    async command<Result>(work: () => Result): Promise<Result> {
      if (link === 'live' && faults.delayMs > 0) {
        await new Promise<void>((resolve) => later(faults.delayMs, resolve));
      }
      return answer(() => {
        if (faults.failing) throw new PlatformError('noResponse');
        return work();
      });
    },
    open() {
      isOpen = true;
      refresh();
    },
    close() {
      isOpen = false;
      link = 'lost';
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
    setFaults(next: DemoFaults) {
      faults = next;
      refresh();
    },
    watch(watcher: (event: PlatformEvent) => void) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
