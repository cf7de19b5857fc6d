import { View } from 'react-native';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { describeState } from '@/hooks/format/describeState';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useAccessoryIds, useDirectory } from '@/hooks/useHome';
import { useSecurityStatus } from '@/hooks/useSecurity';
import { useCommands } from '@/hooks/useSession';
import { getAccessoryIcon } from '@/ui/AccessoryBadge';
import { Button } from '@/ui/Button';

import { styles } from '../TabTools.styles';

const isAlarm = ({ type }: AccessoryInfo) => type === 'alarm';

export function TabToolsSecurity() {
  const format = useFormat();
  const { t } = format;
  const commands = useCommands();
  const { byId } = useDirectory();
  const alarm = useAccessory(useAccessoryIds(isAlarm)[0] ?? '');
  const actions = useSecurityStatus()
    .closures.unlocked.filter((id) => byId.get(id)?.type === 'lock')
    .map((accessoryId) => ({ accessoryId, state: { locked: true } }));
  const describe = (count: number) => t('map.locking', { count });

  return (
    <>
      {alarm && (
        <Button
          testID="alarm-state"
          icon={getAccessoryIcon(alarm, alarm.state)}
          label={describeState(alarm, format)}
          spokenLabel={`${alarm.name}, ${describeState(alarm, format)}`}
          onPress={() => commands.tap(alarm.id)}
          style={styles.action}
        />
      )}
      <View style={styles.fill} />
      <Button
        testID="lock-all"
        icon="lock"
        label={t('map.lockAll')}
        disabled={actions.length === 0}
        onPress={() => void commands.sendAll(actions, { describe })}
        style={styles.action}
      />
    </>
  );
}
