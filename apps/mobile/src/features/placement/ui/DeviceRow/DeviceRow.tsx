import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Point } from '@/domain/plan/plan.schema';
import { shortenName } from '@/domain/rooms/shortName';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Button } from '@/ui/Button';
import { DragSurface } from '@/ui/DragSurface';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import type { Carrying } from '../../lib/useCarrying';
import type { PlacementFlow } from '../../lib/usePlacementFlow';
import { DeviceDot } from '../DeviceDot';
import { styles } from '../placement.styles';

export interface DeviceRowProps {
  /** One of the step's. */
  accessory: AccessoryInfo;
  /** The screen's state. */
  flow: PlacementFlow;
  /** Follows the finger while the icon is dragged. */
  carrying: Carrying;
  /** The icon was let go here, in the window's points. */
  onDrop(accessoryId: string, at: Point): void;
}

export function DeviceRow({ accessory, flow, carrying, onDrop }: DeviceRowProps) {
  const { t } = useFormat();
  const { accentTint } = usePalette();
  const { id, name } = accessory;
  const status = flow.getStatus(accessory);
  const isChosen = flow.chosen?.id === id;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onUpdate(({ absoluteX: x, absoluteY: y }) =>
      carrying.setState({ accessory, at: { x, y }, from: 'list' }, true),
    )
    .onEnd(({ absoluteX: x, absoluteY: y }, hasEnded) => hasEnded && onDrop(id, { x, y }))
    .onFinalize(() => carrying.setState(null, true));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => flow.choose(accessory));

  return (
    <View style={[styles.row, isChosen && { backgroundColor: accentTint }]}>
      <DragSurface
        gesture={Gesture.Race(drag, tap)}
        aria-hidden
        testID={`place-grip-${id}`}
        style={styles.grip}
      >
        <DeviceDot accessory={accessory} isInHand={isChosen} />
      </DragSurface>
      <Tappable
        testID={`place-row-${id}`}
        role="checkbox"
        aria-checked={isChosen}
        label={`${name}, ${t(`placement.status.${status}`)}`}
        onPress={() => flow.choose(accessory)}
        style={styles.words}
      >
        <Text variant="name" numberOfLines={2}>
          {flow.step.room ? shortenName(name, flow.step.room.name) : name}
        </Text>
        <Text variant="small" tone={status === 'placed' && !isChosen ? 'success' : 'muted'}>
          {t(`placement.status.${status}`)}
        </Text>
      </Tappable>
      {status === 'waiting' && (
        <Button
          variant="text"
          label={t('placement.skip')}
          spokenLabel={t('placement.skipNamed', { name })}
          onPress={() => flow.skip(id)}
          style={styles.rowButton}
        />
      )}
      {status !== 'hidden' && (
        <Button
          variant="text"
          label={t('placement.hide')}
          spokenLabel={t('placement.hideNamed', { name })}
          onPress={() => flow.hide(id)}
          style={styles.rowButton}
        />
      )}
    </View>
  );
}
