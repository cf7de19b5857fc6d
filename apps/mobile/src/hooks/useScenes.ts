import type { UseQueryResult } from '@tanstack/react-query';

import type { Scene } from '@/domain/routines/scene.typings';

import { usePlatformQuery } from './usePlatformQuery';

export function useScenes(): UseQueryResult<Scene[]> {
  return usePlatformQuery(['scenes'], ({ platform }) => platform.listScenes(), {
    staleTime: Infinity,
  });
}
