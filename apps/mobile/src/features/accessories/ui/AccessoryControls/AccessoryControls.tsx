import { hasLowBattery } from '@/domain/accessory/accessoryRules';
import { findMetric } from '@/domain/comfort/comfortBands';
import { SensorHistory } from '@/features/history';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useCommands, useLink } from '@/hooks/useSession';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';

import { StateControls } from '../StateControls';
import { AccessoryControlsOptions } from './-Options';

/** The body of an accessory's sheet or panel. */
export function AccessoryControls({ accessory }: { accessory: LiveAccessory }) {
  const { id, kind, state, reachable } = accessory;
  const { t, reading, percent } = useFormat();
  const commands = useCommands();
  const isLinked = useLink() === 'live';
  const roomKey = useHomeRooms().byAccessoryId.get(id)?.key;
  const band = useHomeSettingsStore(({ rooms }) => rooms[roomKey ?? '']?.band);
  const metric = accessory.type === 'sensor' && findMetric(accessory);
  const isLow = hasLowBattery(state);

  return (
    <>
      {!reachable && (
        <Banner
          tint="warning"
          icon="link-variant-off"
          text={t(isLinked ? 'controls.noResponse' : 'controls.noLink')}
        />
      )}
      {kind === 'thermostat' && state.currentTemp !== undefined && (
        <Text variant="reading">
          {t('controls.now', { value: reading('temp', state.currentTemp) })}
        </Text>
      )}
      {reachable && (
        <StateControls
          accessory={accessory}
          state={state}
          onChange={(change) => void commands.send(id, change)}
        />
      )}
      {metric && (
        <SensorHistory
          accessoryId={id}
          metric={metric}
          band={accessory.traits.ambient ? band : null}
        />
      )}
      {kind !== 'battery' && (isLow || state.battery !== undefined) && (
        <Text variant="label" tone={isLow ? 'warning' : 'muted'}>
          {state.battery === undefined
            ? t('state.batteryLow')
            : t('controls.battery', { value: percent(state.battery) })}
        </Text>
      )}
      <AccessoryControlsOptions accessory={accessory} />
    </>
  );
}
