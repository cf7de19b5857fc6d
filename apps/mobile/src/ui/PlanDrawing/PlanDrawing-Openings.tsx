import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { groupBy } from '@/domain/plan/groupBy';

import { drawOpening } from './openingGlyphs';
import type { OpeningStatus, PlanOpeningsProps } from './PlanDrawing.typings';

const GUIDE_M = 0.022;
const LEAF_M = { door: 0.045, window: 0.075, status: 0.1 };
const SILENT_DASHES = [0.12, 0.09];

/** Doors, windows and garage doors, in a few paths for each look. */
export const PlanOpenings = memo(function PlanOpenings({
  floor,
  colors,
  statuses,
}: PlanOpeningsProps) {
  const byLook = groupBy(
    floor.openings,
    ({ opening }): OpeningStatus | 'door' | 'window' =>
      statuses?.[opening.id] ?? (opening.kind === 'window' ? 'window' : 'door'),
  );
  return (
    <G fill="none">
      {[...byLook].map(([look, openings]) => {
        const glyphs = openings.map((item) => drawOpening(item, statuses?.[item.opening.id]));
        const [guide, leaf, sweep] = (['guide', 'leaf', 'sweep'] as const).map((part) =>
          glyphs.map((glyph) => glyph[part]).join(''),
        );
        const color = colors[look === 'unlocked' ? 'open' : look];
        return (
          <G key={look}>
            {sweep ? <Path d={sweep} fill={color} fillOpacity={0.25} /> : null}
            <Path d={guide} stroke={color} strokeOpacity={0.7} strokeWidth={GUIDE_M} />
            <Path
              d={leaf}
              stroke={color}
              strokeWidth={LEAF_M[look === 'door' || look === 'window' ? look : 'status']}
              strokeDasharray={look === 'silent' ? SILENT_DASHES : undefined}
            />
          </G>
        );
      })}
    </G>
  );
});
