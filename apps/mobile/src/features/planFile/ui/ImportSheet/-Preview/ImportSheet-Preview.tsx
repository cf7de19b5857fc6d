import { View } from 'react-native';
import Svg from 'react-native-svg';

import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { groupBy } from '@/domain/plan/groupBy';
import { getMainLevel } from '@/domain/plan/placing/trays';
import type { Floorplan } from '@/domain/plan/plan.schema';
import type { ImportNote, PlanImport } from '@/domain/planFile/planFile.typings';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { PLAN_COLORS, useScheme } from '@/theme';
import { Banner } from '@/ui/Banner';
import { PlanFloors, PlanOpenings, PlanWalls } from '@/ui/PlanDrawing';
import { Text } from '@/ui/Text';

const PICTURE_HEIGHT = 160;
const NAMES_LISTED = 6;

export function ImportSheetPreview({
  imported,
  current,
}: {
  imported: PlanImport;
  current: Floorplan;
}) {
  const { t } = useFormat();
  const colors = PLAN_COLORS[useScheme()];
  const directory = useDirectory();
  const { plan, settings, notes } = imported;
  const floor = deriveFloor(plan, getMainLevel(plan));
  const { x, y, width, height } = floor.bounds;

  const platformIds = new Set<string | null>(directory.rooms.map(({ id }) => id));
  const linked = plan.rooms.filter((room) => platformIds.has(room.platformRoomId)).length;
  const known = plan.placements.filter((spot) => directory.byId.has(spot.accessoryId)).length;
  const describe = ({ rooms, placements }: Floorplan) =>
    t('planFile.contents', {
      rooms: t('planFile.rooms', { count: rooms.length }),
      devices: t('planFile.devices', { count: placements.filter((spot) => !spot.hidden).length }),
    });
  function listNames(group: ImportNote[]) {
    const names = group.flatMap(({ name }) => name ?? []);
    const listed = names.slice(0, NAMES_LISTED).join(', ');
    const count = names.length - NAMES_LISTED;
    return count > 0 ? t('common.andMore', { listed, count }) : listed;
  }

  return (
    <>
      <View aria-hidden>
        <Svg width="100%" height={PICTURE_HEIGHT} viewBox={`${x} ${y} ${width} ${height}`}>
          <PlanFloors floor={floor} colors={colors} />
          <PlanWalls floor={floor} colors={colors} />
          <PlanOpenings floor={floor} colors={colors} />
        </Svg>
      </View>
      <View>
        <Text variant="name">{describe(plan)}</Text>
        <Text variant="caption" tone="muted">
          {t('planFile.linked', { count: linked })}
        </Text>
        {known < plan.placements.length && (
          <Text variant="caption" tone="warning">
            {t('planFile.unknownDevices', { count: plan.placements.length - known })}
          </Text>
        )}
        {[...groupBy(notes, (note) => note.code)].map(([code, group]) => (
          <Text key={code} variant="caption" tone="muted">
            {t(`planFile.note.${code}`, { names: listNames(group), total: group.length })}
          </Text>
        ))}
      </View>
      {current.rooms.length > 0 && (
        <Banner
          icon="swap-horizontal"
          tint="warning"
          text={t('planFile.replaces', { contents: describe(current) })}
          detail={t(settings ? 'planFile.replacesSettings' : 'planFile.canUndo')}
        />
      )}
    </>
  );
}
