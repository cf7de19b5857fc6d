import { endDrag, startDrag } from '@/domain/editor/dragTools';
import type { Touch } from '@/domain/editor/editor.typings';
import { tapGrid } from '@/domain/editor/tapTools';
import type { Point } from '@/domain/plan/plan.schema';
import { newId } from '@/hooks/newId';

import { useEditor } from './useEditor';

type Aim = Omit<Touch, 'newId'>;

/** Hands the canvas's taps and drags to the tool in use. */
export function useCanvasTools() {
  const { state, preview, act } = useEditor();
  return {
    onTap: (aim: Aim) => act((now) => tapGrid(now, { ...aim, newId })),
    onDragStart(aim: Aim) {
      const drag = startDrag(state.getState(), { ...aim, newId });
      if (!drag) return null;
      return {
        move: (to: Point) => preview.setState(drag(to), true),
        end(at: Point | null) {
          preview.setState(null, true);
          if (at) act((now) => endDrag(now, drag(at)));
        },
      };
    },
  };
}
