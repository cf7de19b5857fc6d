import { useMemo, type RefObject } from 'react';
import { useStore } from 'zustand';

import { boundsAround, boundsMeet, boundsOf, padBounds } from '@/domain/geometry/bounds';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { add, distance, subtract } from '@/domain/geometry/vector';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, usePlan } from '@/hooks/useHome';
import { mixColors, PLAN_COLORS, usePalette, useScheme } from '@/theme';
import { PlanCanvas, type Aim, type CanvasDrag } from '@/ui/PlanCanvas';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { toLayer, type Frame, type ViewportHandle } from '@/ui/Viewport';

import type { Carrying } from '../../lib/useCarrying';
import type { PlacementFlow } from '../../lib/usePlacementFlow';
import { DeviceDot } from '../DeviceDot';
import { styles } from '../placement.styles';

const MARGIN_M = 1;
const HINT_HEIGHT = 48;
/** Zoomed far out on a large home, only the step's own devices are drawn. */
const MOST_DOTS = 300;

interface PlacementMapProps {
  /** The screen's state. */
  flow: PlacementFlow;
  /** Follows the finger while a device is dragged. */
  carrying: Carrying;
  /** Filled with the view's handle. */
  viewport: RefObject<ViewportHandle | null>;
}

function Ghost({ carrying, frame }: { carrying: Carrying; frame: Frame }) {
  const carried = useStore(carrying, (now) => (now?.from === 'plan' ? now : null));
  return (
    carried && <DeviceDot isInHand accessory={carried.accessory} {...toLayer(frame, carried.at)} />
  );
}

export function PlacementMap({ flow, carrying, viewport }: PlacementMapProps) {
  const { t, floorName } = useFormat();
  const plan = usePlan();
  const { byId } = useDirectory();
  const palette = usePalette();
  const colors = PLAN_COLORS[useScheme()];
  const { level, chosen, step } = flow;
  const { room } = step;
  const floor = deriveFloor(plan, level);

  const { x, y, width, height } = room ? boundsOf(room.polygon) : floor.bounds;
  const focus = useMemo(() => padBounds({ x, y, width, height }, MARGIN_M), [x, y, width, height]);
  const fills = useMemo(
    () => (room ? { [room.id]: mixColors(colors.floor, colors.selection, 0.12) } : undefined),
    [room, colors],
  );
  const dots = plan.placements.flatMap((spot) => {
    const accessory = byId.get(spot.accessoryId);
    return accessory && !spot.hidden && spot.floorLevel === level ? { spot, accessory } : [];
  });

  const findDot = ({ point, reach }: Aim) =>
    dots
      .filter(({ spot }) => distance(spot, point) <= reach)
      .sort((p, q) => distance(p.spot, point) - distance(q.spot, point))[0];

  function handleTap(aim: Aim) {
    const dot = findDot(aim);
    if (chosen && dot?.accessory !== chosen) flow.place(chosen.id, aim.point);
    else if (dot) flow.choose(dot.accessory);
  }

  function handleDragStart(aim: Aim): CanvasDrag | null {
    const dot = findDot(aim);
    if (!dot) return null;
    const grip = subtract(dot.spot, aim.point);
    return {
      move: (to) =>
        carrying.setState({ accessory: dot.accessory, at: add(to, grip), from: 'plan' }, true),
      end(at) {
        carrying.setState(null, true);
        if (at) flow.place(dot.accessory.id, add(at, grip));
      },
    };
  }

  function renderDots(frame: Frame) {
    const inView = dots.filter(({ spot }) => boundsMeet(frame.window, boundsAround(spot, 0)));
    const own = new Set(step.accessories);
    const drawn =
      inView.length > MOST_DOTS ? inView.filter(({ accessory }) => own.has(accessory)) : inView;
    return (
      <>
        {drawn.map(({ spot, accessory }) => (
          <DeviceDot
            key={spot.id}
            testID={`place-dot-${accessory.id}`}
            accessory={accessory}
            isInHand={accessory.id === chosen?.id}
            {...toLayer(frame, spot)}
          />
        ))}
        <Ghost carrying={carrying} frame={frame} />
      </>
    );
  }

  const overlay = (
    <>
      <Text
        variant="caption"
        aria-live="polite"
        style={[styles.hint, { backgroundColor: palette.page }]}
      >
        {chosen
          ? t('placement.hintChosen', { name: chosen.name })
          : t(flow.isComplete ? 'placement.hintComplete' : 'placement.hint')}
      </Text>
      {!room && plan.floors.length > 1 && (
        <Segmented<number>
          label={t('editor.floors.title')}
          options={plan.floors.map((item) => ({ value: item.level, label: floorName(item) }))}
          value={level}
          onChange={flow.setLevel}
          style={styles.floors}
        />
      )}
    </>
  );

  return (
    <PlanCanvas
      testID="placement-map"
      {...{ viewport, floor, fills, focus, overlay }}
      insetTop={HINT_HEIGHT}
      onTap={handleTap}
      onDragStart={handleDragStart}
    >
      {renderDots}
    </PlanCanvas>
  );
}
