import { router } from 'expo-router';
import { useCallback, type ComponentProps } from 'react';
import { View } from 'react-native';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { listTurnOffActions } from '@/domain/accessory/turnOffAll';
import { listChanges } from '@/domain/rooms/roomActions';
import { useAccessories } from '@/hooks/useAccessory';
import { useBulkContext } from '@/hooks/useBulkContext';
import { useFormat } from '@/hooks/useFormat';
import { useCommands } from '@/hooks/useSession';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import type { Filter } from '../../../lib/useFindings';
import { styles } from '../HomeAnswers.styles';

type Action = Pick<ComponentProps<typeof Button>, 'icon' | 'label' | 'onPress'>;

function useAction(filter: Filter, ids: string[]): Action | false {
  const { t } = useFormat();
  const commands = useCommands();
  const context = useBulkContext();
  const select = useCallback(
    (found: Accessory[]) =>
      filter === 'on'
        ? listTurnOffActions(found, { ...context, types: ['light'] })
        : listChanges(found, { locked: true }),
    [filter, context],
  );
  const actions = useAccessories(ids, select);

  if (filter === 'comfort') {
    const onPress = () => router.navigate('/environment');
    return { icon: 'chart-line', label: t('rooms.advice.trends'), onPress };
  }
  if (actions.length === 0) return false;
  if (filter === 'on') {
    const describe = (count: number) => t('rooms.actions.lightsOff.done', { count });
    return {
      icon: 'power',
      label: t('rooms.advice.lightsOff', { count: actions.length }),
      onPress: () => void commands.sendAll(actions, { describe, source: 'filterOff' }),
    };
  }
  const describe = (count: number) => t('rooms.advice.locking', { count });
  return (
    filter === 'open' && {
      icon: 'lock',
      label: t('rooms.advice.lockAll'),
      onPress: () => void commands.sendAll(actions, { describe }),
    }
  );
}

export function HomeAnswersAdvice({ filter, ids }: { filter: Filter; ids: string[] }) {
  const { t } = useFormat();
  const action = useAction(filter, ids);
  return (
    <View style={styles.advice}>
      <Text variant="caption" tone="muted" aria-live="polite" style={styles.words}>
        {t(`rooms.advice.${ids.length > 0 ? filter : 'settled'}`)}
      </Text>
      {action && (
        <Button {...action} testID="answer-action" variant="filled" style={styles.action} />
      )}
    </View>
  );
}
