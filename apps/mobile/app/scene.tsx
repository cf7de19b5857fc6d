import { useLocalSearchParams } from 'expo-router';

import { loadOnDemand } from '@/ui/loadOnDemand';

const SceneEditor = loadOnDemand(async () => (await import('@/features/routines')).SceneEditor);

export default function SceneRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <SceneEditor key={id} id={id} />;
}
