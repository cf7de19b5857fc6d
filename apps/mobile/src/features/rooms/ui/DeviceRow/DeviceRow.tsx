import { memo } from 'react';
import { View } from 'react-native';

import type { StateChange } from '@/domain/accessory/accessory.typings';
import type { ActivityEntry } from '@/domain/history/history.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { shortenName } from '@/domain/rooms/shortName';
import {
  CoverButtons,
  DimmerSlider,
  LockButton,
  TargetStepper,
  type ControlProps,
} from '@/features/accessories';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useCommands } from '@/hooks/useSession';
import { saveAccessorySettings, useHomeSettingsStore } from '@/store/homeSettingsStore';
import { openControls } from '@/store/promptStore';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { useRowCaption } from '../../lib/useRowCaption';
import { styles } from './DeviceRow.styles';

interface DeviceRowProps {
  /** Nothing shows if the platform no longer has it. */
  id: string;
  /** The room that lists it. */
  room: HomeRoom;
  /** Its last change, if there was one in the last day. */
  entry: ActivityEntry | undefined;
}

const RANGE_FIELDS = ['targetLow', 'targetHigh'] as const;

function MainControl(props: ControlProps) {
  const { accessory, state, onChange } = props;
  if (state.targetTemp !== undefined) return <TargetStepper {...props} />;
  if (accessory.type === 'cover') return <CoverButtons {...props} />;
  if (accessory.type === 'lock') return <LockButton {...props} />;
  if (!accessory.traits.power) return null;
  return (
    <Toggle label={accessory.name} value={state.on === true} onChange={(on) => onChange({ on })} />
  );
}

function KnownRow({ id, room, entry, accessory }: DeviceRowProps & { accessory: LiveAccessory }) {
  const { name, type, state, reachable, traits } = accessory;
  const { t, percent } = useFormat();
  const commands = useCommands();
  const caption = useRowCaption(accessory, entry);
  const own = useHomeSettingsStore((settings) => settings.accessories[id]);
  const onChange = (change: StateChange) => void commands.send(id, change);
  const control = { accessory, state, onChange };
  const hasControls = reachable && !own?.hidden;
  const isPlain = !own?.hidden && (!reachable || type === 'sensor' || type === 'alarm');

  return (
    <View testID={`device-${id}`}>
      <View style={styles.line}>
        <Tappable
          label={`${name}, ${caption}`}
          onPress={() => openControls(id)}
          style={styles.main}
        >
          <AccessoryBadge accessory={accessory} />
          <View style={styles.words}>
            <View style={styles.name}>
              <Text variant="name" tone={reachable ? 'text' : 'muted'} style={styles.shrink}>
                {shortenName(name, room.name)}
              </Text>
              {own?.favourite && <Icon name="star" size={14} tone="accent" />}
            </View>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          </View>
          {isPlain && <Icon name="chevron-right" size={20} tone="muted" />}
        </Tappable>
        {hasControls && <MainControl {...control} />}
        {own?.hidden && (
          <Button
            label={t('rooms.unhide')}
            spokenLabel={t('controls.of', { action: t('rooms.unhide'), name })}
            onPress={() => void saveAccessorySettings(id, { hidden: false })}
          />
        )}
      </View>
      {hasControls && traits.brightness && (
        <View style={styles.slider}>
          <Text aria-hidden variant="small" tone="muted" style={styles.level}>
            {state.on && state.brightness ? percent(state.brightness) : ''}
          </Text>
          <View style={styles.words}>
            <DimmerSlider {...control} />
          </View>
        </View>
      )}
      {hasControls &&
        state.targetTemp === undefined &&
        RANGE_FIELDS.filter((field) => state[field] !== undefined).map((field) => (
          <View key={field} style={styles.line}>
            <Text variant="caption" tone="muted">
              {t(`controls.${field}`)}
            </Text>
            <TargetStepper {...control} field={field} />
          </View>
        ))}
    </View>
  );
}

/** An accessory with its main control. A tap on its name opens the rest, and its options. */
export const DeviceRow = memo(function DeviceRow(props: DeviceRowProps) {
  const accessory = useAccessory(props.id);
  return accessory && <KnownRow {...props} accessory={accessory} />;
});
