import { View } from 'react-native';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isProtected } from '@/domain/accessory/accessoryRules';
import { joinsBulk } from '@/domain/accessory/turnOffAll';
import { useBulkContext } from '@/hooks/useBulkContext';
import { useFormat } from '@/hooks/useFormat';
import { saveAccessorySettings } from '@/store/homeSettingsStore';
import { SPACE, usePalette } from '@/theme';
import { ToggleRow } from '@/ui/ToggleRow';

export function AccessoryControlsOptions({ accessory }: { accessory: Accessory }) {
  const { t } = useFormat();
  const borderColor = usePalette().border;
  const context = useBulkContext();
  const own = context.settings[accessory.id];
  const isGuarded = isProtected(accessory, own?.protected);
  const options = [
    { name: 'favourite', isOn: own?.favourite, applies: true },
    { name: 'hidden', isOn: own?.hidden, applies: true },
    { name: 'protected', isOn: isGuarded, applies: accessory.type === 'outlet' },
    {
      name: 'joinsBulk',
      isOn: joinsBulk(accessory, context),
      applies: accessory.kind === 'switch' && !isGuarded && !accessory.traits.group,
    },
  ] as const;

  return (
    <View style={{ borderTopWidth: 1, borderColor, paddingTop: SPACE.sm }}>
      {options
        .filter(({ applies }) => applies)
        .map(({ name, isOn = false }) => (
          <ToggleRow
            key={name}
            testID={`option-${name}`}
            label={t(`controls.options.${name}`)}
            caption={t(`controls.options.${name}Hint`)}
            value={isOn}
            onChange={(value) => void saveAccessorySettings(accessory.id, { [name]: value })}
          />
        ))}
    </View>
  );
}
