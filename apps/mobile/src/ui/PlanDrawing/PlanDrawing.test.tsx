import { render } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';

import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { FURNITURE_SIZES } from '@/domain/plan/furnitureSizes';
import { TWO_ROOMS } from '@/domain/plan/plan.fixture';
import { FURNITURE_KINDS } from '@/domain/plan/plan.schema';
import { PLAN_COLORS } from '@/theme';

import { PlanFloors, PlanFurniture, PlanOpenings, PlanWalls, type OpeningStatus } from '.';

const furniture = FURNITURE_KINDS.map((kind) => ({
  id: kind,
  kind,
  floorLevel: 0,
  x: 2,
  y: 2,
  rotationDeg: 30,
  ...FURNITURE_SIZES[kind],
}));
const layer = { floor: deriveFloor({ ...TWO_ROOMS, furniture }, 0), colors: PLAN_COLORS.light };

function drawPaths(statuses?: Record<string, OpeningStatus>) {
  const view = render(
    <Svg>
      <PlanFloors {...layer} />
      <PlanFurniture {...layer} />
      <PlanWalls {...layer} />
      <PlanOpenings {...layer} statuses={statuses} />
    </Svg>,
  );
  return view.UNSAFE_getAllByType(Path).map(({ props }) => `${props.d} ${props.strokeDasharray}`);
}

it('draws a furnished floor in a few paths of finite numbers', () => {
  const paths = drawPaths();
  expect(paths.length).toBeLessThan(10);
  expect(paths.join()).not.toMatch(/NaN|Infinity/);
});

it.each(['door', 'window'])(
  'tells an open, a closed and a silent %s apart without colour',
  (id) => {
    const drawings = (['open', 'secure', 'silent'] as const).map((status) =>
      drawPaths({ [id]: status }).join(),
    );
    expect(new Set(drawings).size).toBe(3);
  },
);
