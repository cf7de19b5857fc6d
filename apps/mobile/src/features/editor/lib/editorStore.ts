import { createContext } from 'react';
import { createStore } from 'zustand';

import type { Draft, DragPreview, EditorState } from '@/domain/editor/editor.typings';
import {
  commit,
  getOpenSketch,
  getPlan,
  openEditor,
  resumeSketch,
} from '@/domain/editor/editorState';
import { record, startHistory } from '@/domain/editor/history';
import type { Floorplan } from '@/domain/plan/plan.schema';
import { useDraftStore } from '@/store/draftStore';
import { useMapStore } from '@/store/mapStore';

export type Editor = ReturnType<typeof createEditor>;

export const EditorContext = createContext<Editor | null>(null);

/** A draft from an earlier visit comes back as one step after the saved plan. */
export function createEditor(saved: Floorplan) {
  const { draft, sketch } = useDraftStore.getState();
  const start = startHistory<Draft>({ plan: saved, settings: null });
  const history = draft ? record(start, draft) : start;
  const opened = openEditor(history, useMapStore.getState().floorLevel);
  const state = createStore(() => (sketch ? resumeSketch(opened, sketch) : opened));
  let isClosed = false;

  function act(step: (now: EditorState) => EditorState) {
    const before = state.getState();
    state.setState(step, true);
    const now = state.getState();
    const { past, present } = now.history;
    const open = getOpenSketch(now);
    if (present === before.history.present && open?.points === getOpenSketch(before)?.points)
      return;
    void useDraftStore.save({ draft: past.length > 0 ? present : null, sketch: open });
  }

  return {
    state,
    /** Apart from the rest, so that a drag redraws only its own outline. */
    preview: createStore<DragPreview | null>(() => null),
    restoredDraft: draft,
    /** The saved plan changed after that draft was begun, so saving the draft would undo that. */
    isDraftBehind: draft !== null && saved.updatedAt > draft.plan.updatedAt,
    act,
    /** One step that changes the plan. */
    edit: (change: (plan: Floorplan) => Floorplan) =>
      act((now) => commit(now, change(getPlan(now)))),
    isClosed: () => isClosed,
    /** The work was saved or given up. */
    close() {
      isClosed = true;
      return useDraftStore.save({ draft: null, sketch: undefined });
    },
  };
}
