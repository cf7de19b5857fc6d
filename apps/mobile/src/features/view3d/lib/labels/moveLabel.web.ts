import type { moveLabel as moveNativeLabel } from './moveLabel';

export const moveLabel: typeof moveNativeLabel = (view, corner) => {
  const { style } = view as unknown as HTMLElement;
  style.opacity = corner ? '1' : '0';
  // With no size it takes no clicks, whatever its children say, and a screen reader still finds it.
  style.transform = corner ? `translate(${corner.x}px, ${corner.y}px)` : 'scale(0)';
  style.willChange = 'transform';
};
