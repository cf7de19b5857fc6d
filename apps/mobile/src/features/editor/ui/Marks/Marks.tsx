import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { getPlan } from '@/domain/editor/editorState';
import { boundsOf, padBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/geometry.typings';
import { linePath, ringPath } from '@/domain/geometry/svgPath';
import { clamp, direction, distance, midpoint, turnRight } from '@/domain/geometry/vector';
import { PLAN_COLORS, usePalette, useScheme } from '@/theme';
import { REACH_PT } from '@/ui/PlanCanvas';
import { Text } from '@/ui/Text';
import { toLayer, ViewportSvg, type Frame } from '@/ui/Viewport';

import { getMarks } from '../../lib/getMarks';
import { useEditor, useEditorState } from '../../lib/useEditor';
import { useMetres } from '../../lib/useMetres';
import { LENGTH_LABEL, styles } from '../editor.styles';

const HANDLE_PT = { corner: 18, edge: 12 };
const SHORTEST_MEASURED_PT = 28;
const LABEL_GAP_PT = { x: 34, y: 20 };

function cropTo(box: Bounds, { x, y, width, height }: Bounds): Bounds {
  const crop = (left: number, top: number) => ({
    x: clamp(left, x, x + width),
    y: clamp(top, y, y + height),
  });
  return boundsOf([crop(box.x, box.y), crop(box.x + box.width, box.y + box.height)]);
}

/** The outline, handles and lengths of the thing in hand. During a drag, only this is redrawn. */
export function Marks({ frame }: { frame: Frame }) {
  const state = useEditorState();
  const preview = useStore(useEditor().preview);
  const metres = useMetres();
  const { surface } = usePalette();
  const color = PLAN_COLORS[useScheme()].selection;
  const { scale } = frame;

  const { selection, unnamed } = state;
  const shown = preview ?? { plan: getPlan(state), selection, sketch: unnamed ?? state.sketch };
  const marks = getMarks(shown, preview !== null || unnamed !== null, REACH_PT / scale);
  if (!marks) return null;
  const { points, isClosed, handles, measured } = marks;
  const window = cropTo(padBounds(boundsOf(points), 4 / scale), frame.window);

  return (
    <>
      <ViewportSvg frame={{ ...frame, window }}>
        <Path
          d={isClosed ? ringPath(points) : linePath(points)}
          fill={color}
          fillOpacity={0.12}
          stroke={color}
          strokeWidth={2.5 / scale}
          strokeLinejoin="round"
        />
      </ViewportSvg>
      {measured.map(({ a, b }, index) => {
        if (distance(a, b) * scale < SHORTEST_MEASURED_PT) return null;
        const at = toLayer(frame, midpoint(a, b));
        const inward = turnRight(direction(a, b));
        const left = at.x - inward.x * LABEL_GAP_PT.x - LENGTH_LABEL.width / 2;
        const top = at.y - inward.y * LABEL_GAP_PT.y - LENGTH_LABEL.height / 2;
        return (
          <View key={index} style={[styles.length, { left, top }]}>
            <Text
              variant="tag"
              tone="accent"
              numberOfLines={1}
              style={[styles.lengthText, { backgroundColor: surface }]}
            >
              {metres(distance(a, b))}
            </Text>
          </View>
        );
      })}
      {handles.map(({ kind, index, point }) => {
        const size = HANDLE_PT[kind];
        const { x, y } = toLayer(frame, point);
        const isChosen = kind === 'corner' && index === selection?.corner;
        const look = {
          width: size,
          height: size,
          borderColor: color,
          backgroundColor: isChosen ? color : surface,
        };
        return (
          <View
            key={`${kind}-${index}`}
            testID={`handle-${kind}-${index}`}
            style={[styles.handle, look, { left: x - size / 2, top: y - size / 2 }]}
          />
        );
      })}
    </>
  );
}
