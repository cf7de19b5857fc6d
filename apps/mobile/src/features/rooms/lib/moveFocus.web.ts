/** Takes the keyboard to a view, and returns a way to take it back. */
export function moveFocus(view: HTMLElement | null): () => void {
  const opener = document.activeElement;
  view?.focus({ preventScroll: true });
  return () => {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
