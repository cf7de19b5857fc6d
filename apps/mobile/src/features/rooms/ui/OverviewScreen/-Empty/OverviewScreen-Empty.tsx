import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useLink } from '@/hooks/useSession';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Skeleton } from '@/ui/Skeleton';

import { styles } from '../OverviewScreen.styles';

/** Why there are no cards. */
export function OverviewScreenEmpty({ query, onClear }: { query: string; onClear(): void }) {
  const { t } = useFormat();
  const { status } = useDirectory();
  const link = useLink();

  if (status === 'loading' && link !== 'lost') {
    return (
      <View testID="rooms-loading" style={styles.skeletons}>
        {[48, 190, 190, 130].map((height, index) => (
          <Skeleton key={index} height={height} />
        ))}
      </View>
    );
  }
  if (status !== 'ready') {
    const words = { title: t('rooms.unlinked.title'), message: t('rooms.unlinked.message') };
    return <EmptyState {...words} icon="lan-disconnect" />;
  }
  if (query === '') {
    const words = { title: t('rooms.emptyHome.title'), message: t('rooms.emptyHome.message') };
    return <EmptyState {...words} icon="home-outline" />;
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('rooms.noMatch.title', { query })}
      message={t('rooms.noMatch.message')}
    >
      <Button label={t('rooms.clearSearch')} onPress={onClear} />
    </EmptyState>
  );
}
