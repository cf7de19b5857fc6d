import { View } from 'react-native';

import { isFulfilled } from '@/domain/accessory/stateChange';
import { useFormat } from '@/hooks/useFormat';
import { getLampColor, usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import type { ControlProps } from '../../../lib/control.typings';
import { StateControlsLevel } from '../-Level';
import { styles } from '../StateControls.styles';

const PRESETS = [
  { name: 'red', color: { hue: 0, saturation: 100 } },
  { name: 'orange', color: { hue: 28, saturation: 100 } },
  { name: 'green', color: { hue: 120, saturation: 80 } },
  { name: 'blue', color: { hue: 220, saturation: 100 } },
  { name: 'violet', color: { hue: 275, saturation: 85 } },
  { name: 'pink', color: { hue: 325, saturation: 70 } },
  { name: 'white', color: { hue: 36, saturation: 10 } },
] as const;

/** Each name holds up to its hue. */
const HUE_NAMES = [
  [15, 'red'],
  [42, 'orange'],
  [70, 'yellow'],
  [155, 'green'],
  [195, 'teal'],
  [255, 'blue'],
  [295, 'violet'],
  [345, 'pink'],
] as const;

const nameHue = (hue: number) => HUE_NAMES.find(([upTo]) => hue <= upTo)?.[1] ?? 'red';

export function StateControlsColors({ accessory, state, onChange }: ControlProps) {
  const { t } = useFormat();
  const palette = usePalette();
  // A lamp with a warmth slider has better whites there.
  const presets = PRESETS.filter(
    ({ name }) => name !== (accessory.traits.kelvin ? 'white' : 'pink'),
  );
  return (
    <View>
      <StateControlsLevel
        label={t('controls.colour')}
        min={0}
        max={359}
        value={state.on ? state.color?.hue : undefined}
        describe={(hue) => t(`controls.colours.${nameHue(hue)}`)}
        onCommit={(hue) => onChange({ on: true, color: { hue, saturation: 100 } })}
      />
      <View role="radiogroup" aria-label={t('controls.colour')} style={styles.swatches}>
        {presets.map(({ name, color }) => {
          const isChosen = isFulfilled(state, { on: true, color });
          const borderColor = isChosen ? palette.text : palette.border;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={isChosen}
              label={t(`controls.colours.${name}`)}
              onPress={() => onChange({ on: true, color })}
              style={[styles.swatch, { backgroundColor: getLampColor({ color }), borderColor }]}
            >
              {isChosen && <Icon name="check" color={palette.onLamp} />}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
