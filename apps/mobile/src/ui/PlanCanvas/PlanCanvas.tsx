import { useMemo } from 'react';
import { View } from 'react-native';

import { mergeBounds, padBounds } from '@/domain/geometry/bounds';

import { Viewport } from '../Viewport';
import { PlanCanvasDrawing } from './-Drawing';
import { styles } from './PlanCanvas.styles';
import type { PlanCanvasProps } from './PlanCanvas.typings';
import { getReach } from './reach';
import { useCanvasDrag } from './useCanvasDrag';

/** The canvas reaches this far beyond what is drawn, and grows in steps of it. */
const MARGIN_M = 10;

/** A floor that can be tapped and dragged on, for the editor and for placing devices. */
export function PlanCanvas(props: PlanCanvasProps) {
  const { floor, below, gridSize, fills, focus, insetTop, viewport, onTap, children } = props;
  const gesture = useCanvasDrag(props);

  const box = padBounds(mergeBounds([floor.bounds, focus]), MARGIN_M);
  const x = Math.floor(box.x / MARGIN_M) * MARGIN_M;
  const y = Math.floor(box.y / MARGIN_M) * MARGIN_M;
  const width = Math.ceil((box.x + box.width - x) / MARGIN_M) * MARGIN_M;
  const height = Math.ceil((box.y + box.height - y) / MARGIN_M) * MARGIN_M;
  const extent = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);

  return (
    <>
      <Viewport
        ref={viewport}
        testID={props.testID}
        extent={extent}
        focus={focus}
        insetTop={insetTop}
        gesture={gesture}
        onTap={(point) =>
          onTap({ point, reach: viewport.current ? getReach(viewport.current) : 0 })
        }
      >
        {(frame) => (
          <>
            <PlanCanvasDrawing {...{ frame, floor, below, gridSize, fills }} />
            {children(frame)}
          </>
        )}
      </Viewport>
      <View style={styles.overlay}>{props.overlay}</View>
    </>
  );
}
