import type { NewId } from '../plan/createEmptyPlan';
import type { Floorplan, Furniture, Point } from '../plan/plan.schema';
import type { OutlineProblem } from '../plan/validateRoom';
import type { HomeSettings } from '../rooms/homeSettings';
import type { History } from './history';

export const TOOLS = [
  'select',
  'rectangle',
  'polygon',
  'wall',
  'door',
  'window',
  'furniture',
] as const;

export type Tool = (typeof TOOLS)[number];

export type EditProblem = OutlineProblem | 'noWall';

export interface Selection {
  /** The list of the plan that holds it. */
  part: 'rooms' | 'walls' | 'openings' | 'furniture';
  /** Its id there. */
  id: string;
  /** One corner of a room. */
  corner?: number;
}

/** What saving would store. */
export interface Draft {
  /** The plan as drawn so far. */
  plan: Floorplan;
  /** Those of an imported backup. Null leaves the home's settings alone. */
  settings: HomeSettings | null;
}

export interface OpenSketch {
  /** The floor that it is drawn on. */
  level: number;
  /** The corners so far. */
  points: Point[];
}

export interface EditorState {
  /** One step for each gesture or button. */
  history: History<Draft>;
  /** The floor being drawn. */
  level: number;
  /** What a tap or a drag does. */
  tool: Tool;
  /** What the furniture tool adds. */
  furnitureKind: Furniture['kind'];
  /** What the panel and the handles belong to. */
  selection: Selection | null;
  /** The points set so far of a room or a wall. */
  sketch: Point[];
  /** A finished outline that waits for its name. */
  unnamed: Point[] | null;
  /** Why the last step was not taken. */
  problem: EditProblem | null;
}

export interface Touch {
  /** In metres. */
  point: Point;
  /** How far a finger may miss, in metres at the present zoom. */
  reach: number;
  /** For whatever the touch adds. */
  newId: NewId;
}

/** How things would stand if a drag ended here. */
export interface DragPreview extends Pick<EditorState, 'selection' | 'sketch'> {
  /** Not validated yet. */
  plan: Floorplan;
}

/** Always works from the plan as it was when the drag began, so one drag is one step. */
export type Drag = (to: Point) => DragPreview;
