import { useLocalSearchParams } from 'expo-router';

import { SceneEditor } from '@/features/scenes';

export default function SceneRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <SceneEditor key={id} id={id} />;
}
