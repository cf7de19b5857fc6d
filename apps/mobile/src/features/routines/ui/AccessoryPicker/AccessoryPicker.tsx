import { View } from 'react-native';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { getAccessoryIcon } from '@/ui/AccessoryBadge';
import { Icon } from '@/ui/Icon';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Searchable } from '@/ui/Searchable';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface AccessoryPickerProps {
  /** Its heading. */
  title: string;
  /** Which accessories are offered. */
  accepts(accessory: AccessoryInfo): boolean;
  /** The sheet closes after it. */
  onPick(accessory: AccessoryInfo): void;
  /** Every way of closing. */
  onClose(): void;
}

const PAGE = 50;

export function AccessoryPicker({ title, accepts, onPick, onClose }: AccessoryPickerProps) {
  const { t } = useFormat();
  const { rooms, roomless, byAccessoryId } = useHomeRooms();
  const offered = [...rooms.flatMap((room) => room.accessories), ...roomless].filter(accepts);
  const getRoomName = ({ id }: AccessoryInfo) => byAccessoryId.get(id)?.name;

  const renderRow = (accessory: AccessoryInfo) => (
    <Row
      key={accessory.id}
      testID={`pick-${accessory.id}`}
      title={accessory.name}
      caption={getRoomName(accessory)}
      leading={<Icon name={getAccessoryIcon(accessory)} tone="muted" />}
      onPress={() => {
        onPick(accessory);
        onClose();
      }}
    />
  );

  return (
    <Sheet testID="accessory-picker" title={title} onClose={onClose}>
      <Searchable
        label={t('scenes.editor.search')}
        items={offered}
        getWords={(accessory) => `${accessory.name} ${getRoomName(accessory) ?? ''}`}
      >
        {(found) => (
          <View>
            <PagedList items={found} pageSize={PAGE} renderItem={renderRow} />
          </View>
        )}
      </Searchable>
      {offered.length === 0 && <Text tone="muted">{t('scenes.editor.noneToPick')}</Text>}
    </Sheet>
  );
}
