import type { listenForBack as listenNatively } from './backListener';

const listeners: (() => void)[] = [];

function handleKey({ key, repeat }: KeyboardEvent) {
  // A modal closes itself on Escape.
  if (key === 'Escape' && !repeat && !document.querySelector('[aria-modal]')) listeners.at(-1)?.();
}

export const listenForBack: typeof listenNatively = (listener) => {
  listeners.push(listener);
  document.addEventListener('keydown', handleKey);
  return () => listeners.splice(listeners.lastIndexOf(listener), 1);
};
