/** A ref callback that takes the keyboard to a view as it appears, and back when it goes. */
export function moveFocus(view: HTMLElement | null): () => void {
  const opener = document.activeElement;
  view?.focus({ preventScroll: true });
  return () => {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
