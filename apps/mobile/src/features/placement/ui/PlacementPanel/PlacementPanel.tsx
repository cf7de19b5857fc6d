import { FlatList, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { DeviceRow, type DeviceRowProps } from '../DeviceRow';
import { styles } from '../placement.styles';

/** The room in hand: how far along it is, its devices, and ways to place the rest at once. */
export function PlacementPanel(props: Omit<DeviceRowProps, 'accessory'>) {
  const { t } = useFormat();
  const palette = usePalette();
  const { flow } = props;
  const { step, index, total, left } = flow;
  const name = step.room?.name ?? t('placement.roomless');
  const placed = total - left;
  const progress = t('placement.progress', { placed, total });
  const isStepOver = left === 0 && index < flow.stepCount - 1;

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t('placement.previous')}
          disabled={index === 0}
          onPress={() => flow.goTo(index - 1)}
        />
        <View style={styles.fill}>
          <Text
            variant="heading"
            role="heading"
            aria-level={2}
            numberOfLines={1}
            style={styles.centred}
          >
            {name}
          </Text>
          <Text testID="placement-progress" variant="small" tone="muted" style={styles.centred}>
            {progress}
          </Text>
        </View>
        <IconButton
          testID="placement-next"
          icon="chevron-right"
          label={t('placement.next')}
          disabled={index === flow.stepCount - 1}
          onPress={() => flow.goTo(index + 1)}
        />
      </View>
      <View
        role="progressbar"
        aria-label={progress}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={placed}
        style={[styles.track, { backgroundColor: palette.border }]}
      >
        <View
          style={[
            styles.bar,
            {
              width: `${total ? (100 * placed) / total : 100}%`,
              backgroundColor: palette.accentWash,
            },
          ]}
        />
      </View>
      <FlatList
        key={index}
        data={flow.listed}
        keyExtractor={({ id }) => id}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <DeviceRow accessory={item} {...props} />}
      />
      <View style={[styles.footer, { borderColor: palette.border }]}>
        {isStepOver ? (
          <Button
            label={t('placement.next')}
            onPress={() => flow.goTo(index + 1)}
            style={styles.fill}
          />
        ) : (
          <Button
            testID="place-room"
            label={t('placement.placeRoom')}
            spokenLabel={t('placement.placeRoomNamed', { name })}
            disabled={left === 0}
            onPress={() => flow.placeRest(step)}
            style={styles.fill}
          />
        )}
        <Button
          testID="place-all"
          label={t('placement.placeAll')}
          onPress={() => flow.placeRest()}
          style={styles.fill}
        />
      </View>
    </>
  );
}
