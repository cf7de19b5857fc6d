import { router } from 'expo-router';

import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';

export function TabPanelMore({ count }: { count: number }) {
  const { t } = useFormat();
  if (count <= 0) return null;
  return (
    <Button
      variant="text"
      label={t('map.more', { count })}
      onPress={() => router.navigate('/rooms')}
    />
  );
}
