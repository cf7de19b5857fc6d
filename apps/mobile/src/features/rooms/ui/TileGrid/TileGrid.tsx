import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';

import { useUsefulIds } from '../../lib/useUsefulIds';
import { DeviceTile } from '../DeviceTile';
import { styles } from './TileGrid.styles';

interface TileGridProps {
  /** Keep it stable. */
  ids: readonly string[];
  /** How many places there are before "N more". */
  cells: number;
  /** Each tile says which room it is in. */
  showsRooms?: boolean;
}

/** Two tiles side by side need this much window for each step of text size. */
const PAIR_WIDTH = 290;

export const TileGrid = memo(function TileGrid({ ids, cells, showsRooms }: TileGridProps) {
  const { t } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { shown, restCount, isExpanded, showMore, showLess } = useUsefulIds(ids, cells);
  const isPaired = ids.length > 1 && Math.min(width, 400) >= PAIR_WIDTH * fontScale;
  const cell = isPaired ? styles.half : styles.whole;
  const hasButton = restCount > 0 || isExpanded;
  if (shown.length === 0) return null;

  return (
    <View style={styles.grid}>
      {shown.map((id) => (
        <DeviceTile key={id} id={id} showsRoom={showsRooms} style={cell} />
      ))}
      {hasButton && (
        <Button
          testID="more-tiles"
          variant="text"
          icon={restCount > 0 ? 'chevron-down' : 'chevron-up'}
          label={restCount > 0 ? t('rooms.more', { count: restCount }) : t('rooms.fewer')}
          onPress={restCount > 0 ? showMore : showLess}
          style={cell}
        />
      )}
    </View>
  );
});
