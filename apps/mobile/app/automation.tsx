import { useLocalSearchParams } from 'expo-router';

import { loadOnDemand } from '@/ui/loadOnDemand';

const AutomationEditor = loadOnDemand(
  async () => (await import('@/features/routines')).AutomationEditor,
);

export default function AutomationRoute() {
  const { id, draft } = useLocalSearchParams<{ id?: string; draft?: string }>();
  return <AutomationEditor key={id} id={id} draft={draft} />;
}
