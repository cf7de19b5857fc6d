import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A phone's scroll view needs no help. */
export function useBrowserScroll(_scroller: RefObject<ScrollView | null>, _isHeld: boolean): void {}
