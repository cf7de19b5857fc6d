import { useState } from 'react';
import { View } from 'react-native';

import { AccessoryRow } from '@/features/accessories';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

const PAGE = 50;

export function ClusterSheet({ ids, onClose }: { ids: string[]; onClose(): void }) {
  const { t } = useFormat();
  const { byAccessoryId } = useHomeRooms();
  const [shown, setShown] = useState(PAGE);
  return (
    <Sheet testID="cluster-list" title={t('map.devices', { count: ids.length })} onClose={onClose}>
      <View>
        {ids.slice(0, shown).map((id) => (
          <AccessoryRow key={id} id={id} place={byAccessoryId.get(id)?.name} onOpen={onClose} />
        ))}
      </View>
      {shown < ids.length && (
        <Button label={t('common.expand')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Sheet>
  );
}
