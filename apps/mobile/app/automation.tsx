import { useLocalSearchParams } from 'expo-router';

import { AutomationEditor } from '@/features/automations';

export default function AutomationRoute() {
  const { id, draft } = useLocalSearchParams<{ id?: string; draft?: string }>();
  return <AutomationEditor key={id} id={id} draft={draft} />;
}
