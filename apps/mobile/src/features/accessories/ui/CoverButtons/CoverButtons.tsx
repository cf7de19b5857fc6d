import { View } from 'react-native';

import { canTake } from '@/domain/accessory/stateChange';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

import type { ControlProps } from '../../lib/control.typings';
import { styles } from './CoverButtons.styles';

const MOVES = [
  { verb: 'open', icon: 'arrow-up', change: { open: true } },
  { verb: 'stop', icon: 'stop', change: { stop: true } },
  { verb: 'close', icon: 'arrow-down', change: { open: false } },
] as const;

/** Icons alone for a row, or with `hasLabels` full-width buttons. */
export function CoverButtons(props: ControlProps & { hasLabels?: boolean }) {
  const { accessory, onChange, hasLabels } = props;
  const { t } = useFormat();
  return (
    <View style={styles.row}>
      {MOVES.filter(({ change }) => canTake(accessory, change)).map(({ verb, icon, change }) => {
        const action = t(`controls.${verb}`);
        const name = t('controls.of', { action, name: accessory.name });
        const shared = { icon, onPress: () => onChange(change), testID: `cover-${verb}` };
        return hasLabels ? (
          <Button {...shared} key={verb} label={action} spokenLabel={name} style={styles.wide} />
        ) : (
          <IconButton {...shared} key={verb} label={name} variant="outlined" />
        );
      })}
    </View>
  );
}
