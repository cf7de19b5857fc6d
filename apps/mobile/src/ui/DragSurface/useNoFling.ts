import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser flings what does not scroll. */
export function useNoFling(_surface: RefObject<View | null>): void {}
