import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { EditorState } from '@/domain/editor/editor.typings';
import { usePlan } from '@/hooks/useHome';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useDraftStore } from '@/store/draftStore';

import { createEditor, EditorContext, type Editor } from './editorStore';

/** Null until any stored draft has been read. */
export function useNewEditor(): Editor | null {
  const saved = usePlan();
  const [editor, setEditor] = useState<Editor | null>(null);
  const open = useEffectEvent(() => setEditor(createEditor(saved)));
  useEffect(() => {
    void useDraftStore.whenLoaded().then(() => open());
  }, []);
  return editor;
}

export function useEditor(): Editor {
  return useRequiredContext(EditorContext);
}

export function useEditorState(): EditorState {
  return useStore(useEditor().state);
}
