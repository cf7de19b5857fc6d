import type { Point } from '@/domain/plan/plan.schema';

import { fitPose, type Frame, type Lens, type Pose } from '../camera/camera';
import { CameraRig } from '../camera/cameraRig';
import { centreFrame } from '../camera/centreFrame';
import { chooseView, type View } from '../camera/chooseView';
import { LabelBoard } from '../labels/labelBoard';
import { paintRoomLight, type Glow } from '../mesh/lightGrid';
import type { House, LightGrid, Storey, Vec3 } from '../mesh/mesh.typings';
import type { Lighting } from './lighting';
import { LookTable, type Look } from './lookTable';
import { arrangeShelves, raiseCorners, type Arrangement, type Shelf } from './shelves';

/** A part of one floor for the camera to show. */
export interface Subject {
  /** The floor. */
  level: number;
  /** Its corners. */
  corners: readonly Point[];
}

const SHELF_EASE_S = 0.14;
const ENTRY_TURN = 0.25;
/** Steep enough to see over the walls around a room. */
const ROOM_PITCH = 0.95;

/**
 * All that the 3D view shows, free of any renderer, so that a lost GL context takes none of it.
 * Screens tell it what should be; each frame steps it towards that.
 */
export class Stage {
  readonly rig = new CameraRig();
  readonly looks: LookTable;
  readonly labels = new LabelBoard(() => this.wake());
  /** Grids that were repainted since the renderer last took them. */
  readonly repainted = new Set<LightGrid>();
  shelves: Shelf[] = [];
  /** The corners of what is shown, once the floors have come to rest. */
  extent: Vec3[] = [];
  /** Those of them that an overview keeps in sight. */
  framed: Vec3[] = [];
  lighting: Lighting | null = null;

  /** The user has moved the camera, so it no longer keeps its subject framed. */
  private isFree = false;
  private goalShelves: Shelf[] = [];
  private arrangement: Arrangement = 'single';
  private subject: Subject | null = null;
  private view: View | null = null;
  private frame = this.rig.goalFrame;
  private cardCorner: Point | null = null;
  private hasStarted = false;
  private readonly painted = new Map<string, string>();
  private readonly watchers = new Set<() => void>();

  constructor(readonly house: House) {
    this.looks = new LookTable(house.slotCount);
  }

  /** Calls back whenever another frame is needed. */
  watch(watcher: () => void): () => void {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  }

  setLook(slot: number, look: Look): void {
    if (this.looks.set(slot, look)) this.wake();
  }

  setGlows({ grid, geometry }: Storey, roomIndex: number, glows: readonly Glow[]): void {
    const room = geometry.rooms[roomIndex]!;
    const signature = JSON.stringify(glows);
    if ((this.painted.get(room.room.id) ?? '[]') === signature) return;
    this.painted.set(room.room.id, signature);
    paintRoomLight(grid, room, roomIndex, glows);
    this.repainted.add(grid);
    this.wake();
  }

  setLighting(lighting: Lighting): void {
    this.lighting = lighting;
    this.wake();
  }

  /** With a `cardCorner`, the frame's left is covered only from there down. */
  setFrame(frame: Frame, cardCorner: Point | null = null): void {
    this.frame = frame;
    this.cardCorner = cardCorner;
    this.refit();
  }

  arrange(arrangement: Arrangement, level: number): void {
    if (arrangement !== this.arrangement) this.view = null;
    this.arrangement = arrangement;
    this.goalShelves = arrangeShelves(this.house.storeys, arrangement, level);
    this.shelves = this.goalShelves.map((goal, index) => {
      return { ...(this.shelves[index] ?? goal), isShown: goal.isShown };
    });
    const shown = this.goalShelves.filter(({ isShown }) => isShown);
    this.framed = shown.flatMap((shelf) => raiseCorners(shelf, shelf.storey.outline));
    const trays = shown.flatMap((shelf) => raiseCorners(shelf, shelf.storey.trayCorners));
    this.extent = [...this.framed, ...trays];
    this.rig.setExtent(this.extent);
    this.refit();
  }

  /** Flies to a part of the house, or to all of it, from the side that the camera is on. */
  show(subject: Subject | null): void {
    this.subject = subject;
    this.isFree = false;
    this.refit();
  }

  /** Frames the subject again, from a given side or else from the best one. */
  lookFrom(view: View | null): void {
    this.view = view;
    this.show(this.subject);
  }

  /** Hands the camera to the user. */
  steer(move: (rig: CameraRig) => void): void {
    move(this.rig);
    this.view = { yaw: this.rig.goal.yaw, pitch: this.rig.goal.pitch };
    this.isFree = true;
    this.wake();
  }

  /** Where the user has put the camera over the whole house, if they have. */
  getFreePose(): Pose | null {
    return this.isFree && !this.subject ? { ...this.rig.goal } : null;
  }

  restore(pose: Pose): void {
    this.steer((rig) => rig.flyTo(pose));
  }

  /** Moves everything on, labels included. An endless step arrives at once. */
  step(seconds: number): { lens: Lens; isMoving: boolean } {
    if (!this.hasStarted) this.start();
    const moves = [this.rig.step(seconds), this.looks.step(seconds), this.stepShelves(seconds)];
    const lens = this.rig.getLens();
    this.labels.layOut(lens, this.frame, this.shelves);
    return { lens, isMoving: moves.includes(true) };
  }

  /** Everything starts in place but the camera, which turns in from a view of the whole house. */
  private start(): void {
    const { rig, framed } = this;
    this.hasStarted = true;
    rig.step(Infinity);
    this.looks.step(Infinity);
    this.stepShelves(Infinity);
    if (this.isFree || framed.length === 0) return;
    Object.assign(
      rig.pose,
      fitPose(framed, rig.goal.yaw + ENTRY_TURN, rig.goal.pitch, rig.goalFrame),
    );
  }

  private stepShelves(seconds: number): boolean {
    const left = Math.exp(-seconds / SHELF_EASE_S);
    let isMoving = false;
    this.shelves.forEach((shelf, index) => {
      for (const key of ['elevation', 'innerHeight'] as const) {
        const goal = this.goalShelves[index]![key];
        const gap = (shelf[key] - goal) * left;
        shelf[key] = Math.abs(gap) < 0.005 ? goal : goal + gap;
        isMoving ||= shelf[key] !== goal;
      }
    });
    return isMoving;
  }

  private chooseFrame(usual: View): Frame {
    const { frame, cardCorner, framed } = this;
    if (!cardCorner || this.subject) return frame;
    // The side that the user has turned to has no say, or the house would slide about.
    const view = (this.isFree ? null : this.view) ?? usual;
    return centreFrame(framed, view, frame, cardCorner);
  }

  private refit(): void {
    const { rig, subject, framed } = this;
    const usual = framed.length > 0 ? chooseView(framed, this.arrangement, this.frame) : null;
    rig.setFrame(usual ? this.chooseFrame(usual) : this.frame);
    if (usual && !this.isFree) {
      const { yaw, pitch } = this.view ?? usual;
      const shelf = this.goalShelves.find(({ storey }) => storey.floor.level === subject?.level);
      const points = shelf && subject ? raiseCorners(shelf, subject.corners) : framed;
      rig.flyTo(fitPose(points, yaw, shelf ? Math.max(pitch, ROOM_PITCH) : pitch, rig.goalFrame));
    }
    this.wake();
  }

  private wake(): void {
    this.watchers.forEach((watcher) => watcher());
  }
}
