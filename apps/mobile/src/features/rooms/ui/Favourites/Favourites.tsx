import { useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { SPACE } from '@/theme';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';

import { TileGrid } from '../TileGrid';

const CELLS = 12;

export function Favourites() {
  const { t } = useFormat();
  const { byId } = useDirectory();
  const settings = useHomeSettingsStore((state) => state.accessories);
  const ids = useMemo(
    () =>
      Object.keys(settings).filter(
        (id) => settings[id]?.favourite && !settings[id].hidden && byId.has(id),
      ),
    [settings, byId],
  );
  if (ids.length === 0) return null;
  return (
    <Section title={t('rooms.favourites')}>
      <Card testID="favourites" style={{ padding: SPACE.ms }}>
        <TileGrid ids={ids} cells={CELLS} showsRooms />
      </Card>
    </Section>
  );
}
