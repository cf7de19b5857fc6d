const EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel'] as const;
const OPTIONS = { capture: true, passive: true };

export function watchInput(listener: () => void): () => void {
  EVENTS.forEach((name) => document.addEventListener(name, listener, OPTIONS));
  return () => EVENTS.forEach((name) => document.removeEventListener(name, listener, OPTIONS));
}

export function isTyping(): boolean {
  const field = document.activeElement;
  return field instanceof HTMLInputElement && field.value !== '';
}
