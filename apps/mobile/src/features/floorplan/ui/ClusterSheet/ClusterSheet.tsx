import { useState } from 'react';
import { View } from 'react-native';

import { AccessoryRow } from '@/features/accessories';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { openControls } from '@/store/promptStore';
import { MOTION_MS } from '@/theme';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

const PAGE = 50;

export function ClusterSheet({ ids, onClose }: { ids: string[]; onClose(): void }) {
  const { t } = useFormat();
  const { byAccessoryId } = useHomeRooms();
  const [shown, setShown] = useState(PAGE);

  function open(id: string) {
    onClose();
    // iOS presents a modal only once the last one has gone.
    setTimeout(() => openControls(id), MOTION_MS);
  }

  return (
    <Sheet testID="cluster-list" title={t('map.devices', { count: ids.length })} onClose={onClose}>
      <View>
        {ids.slice(0, shown).map((id) => (
          <AccessoryRow key={id} id={id} place={byAccessoryId.get(id)?.name} onOpen={open} />
        ))}
      </View>
      {shown < ids.length && (
        <Button label={t('common.expand')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Sheet>
  );
}
