import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createMatcher } from '@/domain/rooms/searchHome';
import { foldText } from '@/domain/text/foldText';
import { AlertBanner } from '@/features/shell';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useScenes } from '@/hooks/useScenes';
import { useLink } from '@/hooks/useSession';
import { closeControls } from '@/store/promptStore';
import { RAIL_WIDTH, SIDE_PANEL_WIDTH, useLayout, usePalette } from '@/theme';
import { Section } from '@/ui/Section';

import { createOpenRoomStore } from '../../lib/openRoomStore';
import type { Filter } from '../../lib/useFindings';
import { useOverview } from '../../lib/useOverview';
import { Favourites } from '../Favourites';
import { HomeAnswers } from '../HomeAnswers';
import { RoomCards } from '../RoomCards';
import { SceneButtons } from '../SceneButtons';
import { OverviewScreenEmpty } from './-Empty';
import { OverviewScreenPanel } from './-Panel';
import { OverviewScreenSearch } from './-Search';
import { OverviewScreenTitle } from './-Title';
import { styles } from './OverviewScreen.styles';

const LEAST_CARD_WIDTH = 330;

function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const { hasRail, hasSidePanel } = useLayout();
  const free = width - (hasRail ? RAIL_WIDTH : 0) - (hasSidePanel ? SIDE_PANEL_WIDTH : 0);
  return Math.max(1, Math.floor(free / (LEAST_CARD_WIDTH * fontScale)));
}

function useMatchingScenes(query: string) {
  const { data } = useScenes();
  return useMemo(() => {
    const matches = createMatcher(query);
    return query === '' ? [] : (data ?? []).filter(({ name }) => matches(foldText(name)));
  }, [data, query]);
}

/** The overview: how every room is doing, and the means to put it right. */
export function OverviewScreen() {
  const { t } = useFormat();
  const palette = usePalette();
  const { top, left } = useSafeAreaInsets();
  const columns = useColumns();
  const { status, accessories } = useDirectory();
  const isKnown = useLink() === 'live' && accessories.length > 0;
  const [text, setText] = useState('');
  const [chosenFilter, setFilter] = useState<Filter | null>(null);
  const [isArranging, setIsArranging] = useState(false);
  const [openRoom] = useState(createOpenRoomStore);

  // Without a link every device would count as silent.
  const filter = isKnown && !isArranging ? chosenFilter : null;
  const query = useDeferredValue(isArranging ? '' : text.trim());
  const sections = useOverview(query, filter);
  const scenes = useMatchingScenes(query);

  const open = useCallback(
    (key: string) => {
      Keyboard.dismiss();
      closeControls();
      openRoom.setState(key, true);
    },
    [openRoom],
  );

  const header = (
    <View style={styles.header}>
      <OverviewScreenTitle isArranging={isArranging} onArrangingChange={setIsArranging} />
      <AlertBanner />
      {!isArranging && <OverviewScreenSearch text={text} onChange={setText} />}
      {!isArranging && isKnown && (query === '' || filter) && (
        <HomeAnswers filter={filter} onFilter={setFilter} />
      )}
      {!isArranging && query === '' && !filter && <Favourites />}
      {scenes.length > 0 && (
        <Section title={t('rooms.scenes')}>
          <SceneButtons scenes={scenes} />
        </Section>
      )}
    </View>
  );
  const isAnswered = scenes.length > 0 || (filter !== null && query === '');

  return (
    <View testID="rooms" style={[styles.screen, { backgroundColor: palette.page }]}>
      <View style={[styles.list, { paddingTop: top, paddingLeft: left }]}>
        <RoomCards
          sections={status === 'ready' ? sections : []}
          columns={columns}
          isArranging={isArranging}
          openRoom={openRoom}
          onOpen={open}
          header={header}
          empty={
            isAnswered ? null : <OverviewScreenEmpty query={query} onClear={() => setText('')} />
          }
        />
      </View>
      <OverviewScreenPanel openRoom={openRoom} onOpen={open} />
    </View>
  );
}
