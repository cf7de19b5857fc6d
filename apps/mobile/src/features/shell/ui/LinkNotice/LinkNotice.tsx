import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { SPACE, usePalette } from '@/theme';
import { useAnnouncement } from '@/ui/Announce';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { LinkProblem } from '../../lib/useLinkProblem';
import { styles } from './LinkNotice.styles';

export function LinkNotice({ problem }: { problem: LinkProblem }) {
  const { t } = useFormat();
  const { id, platform } = useSession();
  const queryClient = useQueryClient();
  const { top, left, right } = useSafeAreaInsets();
  const text = t(`shell.link.${problem}`);
  useAnnouncement(text);
  const look = {
    backgroundColor: usePalette().warningTint,
    paddingTop: top,
    paddingLeft: left + SPACE.md,
    paddingRight: right,
  };

  function retry() {
    platform.checkLink();
    void queryClient.invalidateQueries({ queryKey: [id] });
  }

  return (
    <View role="alert" testID="link-status" style={[styles.notice, look]}>
      <Icon name="lan-disconnect" size={20} tone="warning" />
      <Text variant="label" style={styles.words}>
        {text}
      </Text>
      <Button variant="text" label={t('common.retry')} onPress={retry} />
    </View>
  );
}
