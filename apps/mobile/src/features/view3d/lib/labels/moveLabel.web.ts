import type { moveLabel as moveNativeLabel } from './moveLabel';

export const moveLabel: typeof moveNativeLabel = (view, corner) => {
  const { style } = view as unknown as HTMLElement;
  // The board places it from its first frame on, on a layer of its own.
  if (!style.willChange) Object.assign(style, { opacity: '1', willChange: 'transform' });
  // With no size it takes no clicks, whatever its children say, and a screen reader still finds it.
  style.transform = corner ? `translate(${corner.x}px, ${corner.y}px)` : 'scale(0)';
};
