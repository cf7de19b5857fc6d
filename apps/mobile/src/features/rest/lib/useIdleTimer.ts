import { router, usePathname } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState, useWindowDimensions } from 'react-native';

import { isTabletSized } from '@/domain/rest/restRules';
import { MINUTE } from '@/domain/time/durations';
import { useMapFocusStore } from '@/store/mapStore';
import { usePromptStore } from '@/store/promptStore';
import { useRestStore } from '@/store/restStore';

import { isTyping, watchInput } from './input';

/** The screens that hold no unsaved work. Any other, such as an editor, is never interrupted. */
const CALM_PATHS = [
  '/',
  '/rooms',
  '/3d',
  '/scenes',
  '/automations',
  '/environment',
  '/insights',
  '/assistant',
  '/settings',
];

function isInUse(): boolean {
  return (
    AppState.currentState === 'background' ||
    usePromptStore.getState().questions.length > 0 ||
    useMapFocusStore.getState().preview !== null ||
    isTyping()
  );
}

/** Opens the rest screen on an idle tablet. Call the result on each touch. */
export function useIdleTimer(isHeldOff: boolean): () => void {
  const idleMin = useRestStore((state) => state.restIdleMin);
  const isTablet = isTabletSized(useWindowDimensions());
  const isCalm = CALM_PATHS.includes(usePathname());
  const usedAt = useRef(0);
  const noteUse = useCallback(() => void (usedAt.current = Date.now()), []);

  useEffect(() => {
    if (idleMin === null || !isTablet || !isCalm || isHeldOff) return;
    const idleMs = idleMin * MINUTE;
    // One timer that looks back costs less than one that is reset by every movement.
    let timer = setTimeout(function check() {
      if (isInUse()) noteUse();
      const left = Math.min(usedAt.current + idleMs - Date.now(), idleMs);
      if (left > 0) timer = setTimeout(check, left);
      else router.navigate('/rest');
    }, idleMs);
    noteUse();
    const stopWatching = watchInput(noteUse);
    const foreground = AppState.addEventListener('change', noteUse);
    return () => {
      clearTimeout(timer);
      stopWatching();
      foreground.remove();
    };
  }, [idleMin, isTablet, isCalm, isHeldOff, noteUse]);

  return noteUse;
}
