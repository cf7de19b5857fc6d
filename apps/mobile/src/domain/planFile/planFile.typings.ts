import type { PlatformRoom } from '../home/home.typings';
import type { NewId } from '../plan/createEmptyPlan';
import type { Floorplan } from '../plan/plan.schema';
import type { HomeSettings } from '../rooms/homeSettings';

export type RefusalCause =
  | 'tooLarge'
  | 'tooLargeToKeep'
  | 'empty'
  | 'notJson'
  | 'notAPlan'
  | 'newerVersion'
  | 'badValue'
  | 'badRoom'
  | 'tooManyRooms'
  | 'tooDetailed'
  | 'tooManyOverlaps'
  | 'unknownUnits'
  | 'notMetres'
  | 'noUsableRoom';

export interface Refusal {
  /** Why the file was not taken. */
  cause: RefusalCause;
  /** The key path, room name or value at fault, where there is one. */
  subject?: string;
}

/** `tidied`, `filled`, `named` and `shortened` rooms were kept. Everything else was left out. */
export type ImportNoteCode =
  | 'tidied'
  | 'filled'
  | 'named'
  | 'shortened'
  | 'tooFewPoints'
  | 'crossesItself'
  | 'sliver'
  | 'covered'
  | 'strayOpening';

export interface ImportNote {
  /** What was done. */
  code: ImportNoteCode;
  /** The room's name; null for an opening. */
  name: string | null;
}

export interface PlanImport {
  /** Ready to replace this home's plan. */
  plan: Floorplan;
  /** Null for an outline file, which leaves the settings as they are. */
  settings: HomeSettings | null;
  /** Where the plan differs from the file. */
  notes: ImportNote[];
}

export type PlanFileResult = PlanImport | Refusal;

export interface ImportContext {
  /** The home that takes the plan. */
  homeId: string;
  /** An outline's rooms are linked to these by name. */
  platformRooms: readonly PlatformRoom[];
  /** Names the room at this position in the file, counted from 1, if it has no name. */
  nameRoom(position: number): string;
  /** Makes a unique id. */
  newId: NewId;
  /** Epoch milliseconds. */
  now: number;
}
